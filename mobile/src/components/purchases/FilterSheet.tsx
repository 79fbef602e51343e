import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MultiChoice } from '@/components/ui/Choice';
import { Sheet } from '@/components/ui/Sheet';
import { filterGroups, noFilter, type ChosenFilter } from '@/utils/purchaseFilter';
import { checkPeriod, PeriodField } from './PeriodField';
import { useFilterOptions } from './useFilterOptions';

interface FilterSheetProps {
  value: ChosenFilter;
  onApply: (filter: ChosenFilter) => void;
  onClose: () => void;
}

/** Mount it to open it: it starts from the filter in force. */
export function FilterSheet({ value, onApply, onClose }: FilterSheetProps) {
  const { t } = useTranslation('purchases');
  const options = useFilterOptions();
  const [draft, setDraft] = useState(value);
  const apply = () => {
    const { name, from, to } = draft.period;
    onApply(name === 'custom' && !from && !to ? { ...draft, period: noFilter.period } : draft);
    onClose();
  };
  return (
    <Sheet
      visible
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-3">
          <Button
            label={t('filter.reset')}
            variant="secondary"
            onPress={() => setDraft(noFilter)}
          />
          <Button
            label={t('filter.apply')}
            className="flex-1"
            disabled={!checkPeriod(draft.period).success}
            onPress={apply}
          />
        </View>
      }
    >
      <PeriodField value={draft.period} onChange={(period) => setDraft({ ...draft, period })} />
      {filterGroups
        .filter((group) => options[group].length > 0)
        .map((group) => (
          <MultiChoice
            key={group}
            label={t(`filter.groups.${group}`)}
            options={options[group]}
            value={draft[group]}
            onChange={(values) => setDraft({ ...draft, [group]: values })}
          />
        ))}
    </Sheet>
  );
}
