import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Money, type MoneyProps } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';

/** A price with its unit in small type, which drops to the next line where space is short. */
export function PerKg(props: MoneyProps) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row flex-wrap items-baseline">
      <Money {...props} />
      <Text variant="caption" tone={props.tone ?? 'muted'}>
        {t('perKg', { price: '' })}
      </Text>
    </View>
  );
}
