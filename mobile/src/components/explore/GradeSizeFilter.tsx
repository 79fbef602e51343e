import { sizes, tradedGrades, type Grade, type Size } from '@fruit-auction/contract';
import { ChipStrip } from '@/components/ui/Chip';
import { LetterChoice } from './LetterChoice';

/** An empty list means all. */
export interface GradeSizeChoice {
  grades: Grade[];
  sizes: Size[];
}

interface GradeSizeFilterProps {
  value: GradeSizeChoice;
  onChange: (value: GradeSizeChoice) => void;
  className?: string;
}

export function GradeSizeFilter({ value, onChange, className }: GradeSizeFilterProps) {
  return (
    <ChipStrip className={className}>
      <LetterChoice<Grade>
        kind="grade"
        letters={tradedGrades}
        chosen={value.grades}
        onChange={(grades) => onChange({ ...value, grades })}
      />
      <LetterChoice
        kind="size"
        letters={sizes}
        chosen={value.sizes}
        onChange={(chosen) => onChange({ ...value, sizes: chosen })}
      />
    </ChipStrip>
  );
}
