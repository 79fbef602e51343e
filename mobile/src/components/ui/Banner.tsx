import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { softFillOf, type StatusTone } from '@/constants/tones';
import { classes } from '@/utils/classes';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const statusIcons: Record<StatusTone, IconName> = {
  neutral: 'info',
  success: 'check-circle',
  danger: 'alert-circle',
  warning: 'clock',
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: StatusTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
  className?: string;
  testID?: string;
}

export function Banner(props: BannerProps) {
  const { title, message, tone = 'neutral', action, onDismiss } = props;
  const { t } = useTranslation();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={props.testID}
      className={classes('flex-row gap-3 p-4', softFillOf[tone], props.className)}
    >
      <View className="pt-px">
        <Icon name={props.icon ?? statusIcons[tone]} tone={tone} />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {action && (
          <Button {...action} variant="outline" size="small" className="mt-2 self-start" />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('dismiss')}
          onPress={onDismiss}
          className="-m-3 ml-0"
        />
      )}
    </View>
  );
}
