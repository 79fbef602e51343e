import { formatRupees } from '@fruit-auction/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Money } from '@/components/ui/Money';
import { Text } from '@/components/ui/Text';
import { useCredit } from '@/hooks/useCredit';
import { useUser } from '@/stores/session';
import { dotted } from './lotText';

function AvailableCredit() {
  const { t } = useTranslation('catalogue');
  const credit = useCredit().data;
  const isSpent = credit !== undefined && credit.availablePaise <= 0;
  return (
    <View testID="available-credit">
      <Text variant="label">{t('credit.available')}</Text>
      {credit ? (
        <Money
          variant="figureHero"
          paise={Math.max(0, credit.availablePaise)}
          tone={isSpent ? 'danger' : 'neutral'}
        />
      ) : (
        <Text variant="figureHero" tone="muted">
          ₹ –
        </Text>
      )}
      <Text variant="caption" tone="muted">
        {credit
          ? dotted(
              t('credit.limit', { amount: formatRupees(credit.creditLimitPaise) }),
              credit.heldPaise > 0 && t('credit.held', { amount: formatRupees(credit.heldPaise) }),
            )
          : ' '}
      </Text>
    </View>
  );
}

/** What the buyer can still bid, or why they can only look. */
export function CreditHero() {
  const { t } = useTranslation('catalogue');
  const status = useUser().buyerStatus ?? 'pending';
  if (status === 'approved') return <AvailableCredit />;
  return (
    <Banner
      tone={status === 'pending' ? 'warning' : 'danger'}
      title={t(`readOnly.${status}.title`)}
      message={t(`readOnly.${status}.message`)}
    />
  );
}
