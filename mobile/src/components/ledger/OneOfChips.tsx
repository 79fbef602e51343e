import { useTranslation } from 'react-i18next';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/option';

interface OneOfChipsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** "All", then one chip for each option. */
export function OneOfChips<Value extends string>(props: OneOfChipsProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipStrip className="border-b border-border py-3">
      {[{ value: undefined, label: t('all') }, ...props.options].map(({ value, label }) => (
        <Chip
          key={label}
          exclusive
          label={label}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ChipStrip>
  );
}
