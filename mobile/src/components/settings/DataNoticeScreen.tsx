import { USAGE_KEPT_DAYS } from '@fruit-auction/contract';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { marketDetailsQuery } from '@/api/endpoints/market';
import { Screen } from '@/components/shared/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const TOPICS = ['contact', 'trade', 'usage', 'device'] as const;

export function DataNoticeScreen() {
  const { t } = useTranslation('settings');
  const market = useQuery(marketDetailsQuery).data;
  return (
    <Screen title={t('data.title')}>
      <Text tone="muted">{t('data.intro')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`data.${topic}.title`)}>
          <Text>{t(`data.${topic}.text`, { days: USAGE_KEPT_DAYS })}</Text>
        </Section>
      ))}
      {market && (
        <Section title={t('data.questions')}>
          <Text selectable>
            {[market.name, market.address, market.phone].filter(Boolean).join('\n')}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
