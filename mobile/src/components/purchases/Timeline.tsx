import type { PurchaseDetail } from '@fruit-auction/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/utils/classes';
import { formatDateTime } from '@/utils/dates';
import { timelineOf, type Step } from '@/utils/purchaseTimeline';

function TimelineStep({ step, isLast }: { step: Step; isLast: boolean }) {
  const { icon, title, detail, at, paymentId } = step;
  const content = (
    <>
      <View className="items-center">
        <View
          className={classes(
            'h-8 w-8 items-center justify-center',
            at ? 'bg-primary' : 'border border-muted-foreground',
          )}
        >
          <Icon name={icon} size={16} tone={at ? 'inverse' : 'muted'} />
        </View>
        {!isLast && <View className="w-px flex-1 bg-muted-foreground" />}
      </View>
      <View className={classes('flex-1 pt-1', !isLast && 'pb-5')}>
        <Text variant="strong" tone={at ? 'neutral' : 'muted'}>
          {title}
        </Text>
        {[at && formatDateTime(at), detail].filter(Boolean).map((line) => (
          <Text key={line} variant="caption" tone="muted">
            {line}
          </Text>
        ))}
      </View>
    </>
  );
  if (!paymentId) return <View className="flex-row gap-3">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/payments/${paymentId}`)}
      className="flex-row gap-3 active:opacity-70"
    >
      {content}
      <View className="pt-1.5">
        <Icon name="chevron-right" tone="muted" />
      </View>
    </Pressable>
  );
}

export function Timeline({ purchase }: { purchase: PurchaseDetail }) {
  const { t } = useTranslation('purchases');
  const steps = timelineOf(purchase, t);
  return (
    <View testID="timeline">
      {steps.map((step, index) => (
        <TimelineStep key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}
