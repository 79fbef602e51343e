import { fromIst, istDay, istTime } from '@fruit-auction/contract';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useTypeStyle } from '@/hooks/useTypeStyle';
import type { DateTimeFieldProps } from './dateTimeValue';
import { fieldBox, FieldFrame } from './FieldFrame';

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode = 'datetime', value } = props;
  const { fontFamily } = useTypeStyle('body');
  const color = usePalette().foreground;
  const dayOnly = mode === 'date';

  // The input has no zone, so it is given, and gives back, the time on India's clocks.
  const shown = value && !dayOnly ? `${istDay(value)}T${istTime(value)}` : (value ?? '');
  const change = (typed: string) => {
    const [day = '', time = ''] = typed.split('T');
    props.onChange(typed && !dayOnly ? fromIst(day, time.slice(0, 5)).toISOString() : typed);
  };

  return (
    <FieldFrame {...props}>
      <View className={fieldBox(props.error)}>
        <input
          type={dayOnly ? 'date' : 'datetime-local'}
          aria-label={props.label}
          aria-invalid={Boolean(props.error)}
          data-testid={props.testID}
          // Without a maximum, the year takes six digits.
          max={dayOnly ? '2099-12-31' : '2099-12-31T23:59'}
          value={shown}
          onChange={(event) => change(event.target.value)}
          style={{
            flex: 1,
            minWidth: 0,
            height: 54,
            background: 'none',
            fontSize: 16,
            fontFamily,
            color,
          }}
        />
      </View>
    </FieldFrame>
  );
}
