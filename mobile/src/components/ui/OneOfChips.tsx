import { useTranslation } from 'react-i18next';
import type { StatusTone } from '@/constants/tones';
import { Chip, ChipStrip } from './Chip';
import type { Option } from './option';

interface OneOfChipsProps<Value extends string> {
  options: readonly (Option<Value> & { count?: number; dot?: StatusTone })[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** "All", then one chip for each option. */
export function OneOfChips<Value extends string>(props: OneOfChipsProps<Value>) {
  const { t } = useTranslation();
  return (
    <ChipStrip className="border-b border-border py-3">
      {[{ value: undefined, label: t('all') }, ...props.options].map(({ value, ...chip }) => (
        <Chip
          key={chip.label}
          exclusive
          {...chip}
          selected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </ChipStrip>
  );
}
