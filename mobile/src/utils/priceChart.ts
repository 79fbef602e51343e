import { addDays, type GradePrices } from '@fruit-auction/contract';

type PricedDay = GradePrices['days'][number];

const MOST_STEPS = 4;

/** Round prices, a rupee or more apart, from at or below the least to at or above the most. */
export function priceTicks(pricesPaise: readonly number[]): number[] {
  const [least, most] = [Math.min(...pricesPaise), Math.max(...pricesPaise)];
  const roughStep = Math.max((most - least) / MOST_STEPS, 100);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((times) => times * magnitude >= roughStep) ?? 10);
  const first = Math.floor(least / step);
  const steps = Math.max(Math.ceil(most / step) - first, 1);
  return Array.from({ length: steps + 1 }, (_, index) => (first + index) * step);
}

/** A line joins only days that follow each other, so it never implies a price nobody paid. */
export function unbrokenRuns(days: readonly PricedDay[]): PricedDay[][] {
  const runs: PricedDay[][] = [];
  for (const [index, priced] of days.entries()) {
    if (days[index - 1]?.day === addDays(priced.day, -1)) runs.at(-1)?.push(priced);
    else runs.push([priced]);
  }
  return runs;
}

/** Moves labels down until none overlaps the one above. The order given is kept. */
export function spreadApart(positionsPx: readonly number[], gapPx: number): number[] {
  const topDown = [...positionsPx.entries()].sort(([, a], [, b]) => a - b);
  const spread = [...positionsPx];
  let freePx = -Infinity;
  for (const [index, positionPx] of topDown) {
    spread[index] = Math.max(positionPx, freePx);
    freePx = spread[index] + gapPx;
  }
  return spread;
}
