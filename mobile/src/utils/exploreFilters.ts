import { offerFilters, offerSorts, priceQuery } from '@fruit-auction/contract';
import { z } from 'zod';

const fields = {
  ...offerFilters.shape,
  sort: z.enum(offerSorts),
  days: priceQuery.shape.days.unwrap(),
};

export type ExploreFilters = { [Name in keyof typeof fields]?: z.output<(typeof fields)[Name]> };

type Params<Filters> = {
  [Name in keyof Filters]: NonNullable<Filters[Name]> extends string ? Filters[Name] : string;
};

/** A part of an address that makes no sense is left out, so an old link still opens. */
export function readFilters(params: Record<string, string | string[] | undefined>): ExploreFilters {
  const entries = Object.entries(fields).map(([name, field]) => [
    name,
    field.safeParse(params[name]?.toString()).data,
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

/** As the route and the API both write them: `grade=A,B`, and nothing for an empty choice. */
export function filterParams<Filters extends ExploreFilters>(filters: Filters): Params<Filters> {
  const entries = Object.entries(filters).map(([name, value]) => [
    name,
    value?.toString() || undefined,
  ]);
  return Object.fromEntries(entries);
}

type ExplorePath = '/explore/lots' | '/explore/prices' | '/grade-guide' | '/admin/grade-guide';

export function exploreHref(pathname: ExplorePath, filters: ExploreFilters) {
  const given = Object.entries(filterParams(filters)).filter(([, value]) => value);
  return { pathname, params: Object.fromEntries(given) };
}

/** Adds the value or takes it out. The result keeps the order of `all`. */
export function toggled<Value>(all: readonly Value[], chosen: readonly Value[], value: Value) {
  return all.filter((each) => chosen.includes(each) !== (each === value));
}
