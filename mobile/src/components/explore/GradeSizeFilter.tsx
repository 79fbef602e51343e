import { sizes, tradedGrades, type Grade, type Size } from '@fruit-auction/contract';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { toggled } from '@/utils/exploreFilters';

/** An empty list means all. */
export interface GradeSizeChoice {
  grades: Grade[];
  sizes: Size[];
}

interface GradeSizeFilterProps extends PropsWithChildren {
  value: GradeSizeChoice;
  onChange: (value: GradeSizeChoice) => void;
  className?: string;
}

/** Its children come first in the strip. */
export function GradeSizeFilter({ value, onChange, className, children }: GradeSizeFilterProps) {
  const { t } = useTranslation();
  return (
    <ChipStrip className={className}>
      {children}
      {tradedGrades.map((grade) => (
        <Chip
          key={grade}
          label={t('gradeNamed', { grade })}
          selected={value.grades.includes(grade)}
          onPress={() =>
            onChange({ ...value, grades: toggled<Grade>(tradedGrades, value.grades, grade) })
          }
        />
      ))}
      <View className="mx-1 h-6 w-px bg-border" />
      {sizes.map((size) => (
        <Chip
          key={size}
          label={t('sizeNamed', { size })}
          selected={value.sizes.includes(size)}
          onPress={() => onChange({ ...value, sizes: toggled(sizes, value.sizes, size) })}
        />
      ))}
    </ChipStrip>
  );
}
