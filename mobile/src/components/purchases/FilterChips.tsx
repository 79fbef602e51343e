import { useTranslation } from 'react-i18next';
import { ChipStrip, RemovableChip } from '@/components/ui/Chip';
import { formatDay } from '@/utils/dates';
import { filterGroups, noFilter, type ChosenFilter } from '@/utils/purchaseFilter';
import { useFilterOptions } from './useFilterOptions';

interface FilterChipsProps {
  value: ChosenFilter;
  onChange: (filter: ChosenFilter) => void;
}

export function FilterChips({ value: filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation('purchases');
  const options = useFilterOptions();
  const { name, from, to } = filter.period;
  const periodLabel =
    name === 'custom'
      ? [from, to].map((day) => (day ? formatDay(day) : '…')).join(' – ')
      : t(`period.${name}`);
  return (
    <ChipStrip className="pt-3">
      {name !== 'all' && (
        <RemovableChip
          label={periodLabel}
          onRemove={() => onChange({ ...filter, period: noFilter.period })}
        />
      )}
      {filterGroups.flatMap((group) => {
        const chosen: string[] = filter[group];
        return chosen.map((value) => (
          <RemovableChip
            key={group + value}
            label={options[group].find((option) => option.value === value)?.label ?? '…'}
            onRemove={() =>
              onChange({ ...filter, [group]: chosen.filter((other) => other !== value) })
            }
          />
        ));
      })}
    </ChipStrip>
  );
}
