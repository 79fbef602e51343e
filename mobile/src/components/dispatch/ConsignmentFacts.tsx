import type { Consignment } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { formatShortDay } from '@/utils/dates';

/** What an operator checks against the crates on the floor. */
export function ConsignmentFacts({ item }: { item: Consignment }) {
  const { t } = useTranslation('common');
  return (
    <View className="shrink grow gap-0.5">
      <Text variant="strong">
        {item.variety} {item.fruit}
      </Text>
      <Text variant="caption" tone="muted">
        {t('lotNo', { number: item.lotNo })} · {t('gradeNamed', { grade: item.grade })} ·{' '}
        {t('crates', { count: item.crates })}
      </Text>
      <Text variant="caption" tone="muted">
        {item.billNo} · {formatShortDay(item.createdAt)}
      </Text>
    </View>
  );
}
