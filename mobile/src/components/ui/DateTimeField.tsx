import { fromIst, istDay, istTime } from '@fruit-auction/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable } from 'react-native';
import { useScheme } from '@/hooks/usePalette';
import { serverNowMs } from '@/lib/serverClock';
import { formatDateTime, formatDay } from '@/utils/dates';
import type { DateTimeFieldProps } from './dateTimeValue';
import { fieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';

const IST = 'Asia/Kolkata';

function askAndroid(mode: 'date' | 'time', value: Date, onPicked: (picked: Date) => void): void {
  DateTimePickerAndroid.open({
    mode,
    value,
    is24Hour: true,
    timeZoneName: IST,
    onValueChange: (_event, picked) => onPicked(picked),
  });
}

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode = 'datetime', label, value } = props;
  const { t } = useTranslation();
  const scheme = useScheme();
  const [wheelsOpen, setWheelsOpen] = useState(false);
  const current = new Date(value || serverNowMs());
  const shown = value ? (mode === 'date' ? formatDay : formatDateTime)(value) : t('choose');

  const choose = (picked: Date) =>
    props.onChange(
      mode === 'date' ? istDay(picked) : fromIst(istDay(picked), istTime(picked)).toISOString(),
    );

  const open = () => {
    if (Platform.OS === 'android') {
      // Android has one dialog for the day and another for the time.
      const askTime = (day: Date) => askAndroid('time', day, choose);
      return askAndroid('date', current, mode === 'date' ? choose : askTime);
    }
    if (!value) choose(current);
    setWheelsOpen(!wheelsOpen);
  };

  return (
    <FieldFrame {...props}>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={open}
        testID={props.testID}
        className={`${fieldBox(props.error, wheelsOpen)} active:opacity-70`}
      >
        <Text tone={value ? 'neutral' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon name="calendar" tone="muted" />
      </Pressable>
      {wheelsOpen && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={current}
          timeZoneName={IST}
          themeVariant={scheme}
          onValueChange={(_event, picked) => choose(picked)}
        />
      )}
    </FieldFrame>
  );
}
