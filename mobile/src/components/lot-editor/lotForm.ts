import {
  lotInput,
  parseCount,
  parseKg,
  parseRupees,
  typed,
  type Lot,
} from '@fruit-auction/contract';
import type { Control, DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { rupeesToType } from '@/utils/rupeesToType';

const { crates, netWeightKg, startPricePaise, minIncrementPaise } = lotInput.shape;

export const lotForm = lotInput.extend({
  crates: typed(parseCount, crates),
  netWeightKg: typed(parseKg, netWeightKg),
  startPricePaise: typed(parseRupees, startPricePaise),
  minIncrementPaise: typed(parseRupees, minIncrementPaise),
});

type Typed = z.input<typeof lotForm>;
export type LotFormControl = Control<Typed, unknown, z.output<typeof lotForm>>;

export function lotFormValues(lot: Lot | undefined): DefaultValues<Typed> {
  return {
    variety: lot?.variety ?? '',
    grade: lot?.grade,
    size: lot?.size,
    crates: lot ? String(lot.crates) : '',
    netWeightKg: lot ? String(lot.netWeightKg) : '',
    startPricePaise: lot ? rupeesToType(lot.startPricePaise) : '',
    minIncrementPaise: lot ? rupeesToType(lot.minIncrementPaise) : '',
    notes: lot?.notes ?? '',
  };
}
