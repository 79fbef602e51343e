import { View } from 'react-native';
import { Chip } from './Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { Option } from './option';

interface ChoiceProps<Value extends string, Held> extends FieldFrameProps {
  options: readonly Option<Value>[];
  value: Held;
  disabled?: boolean;
}

/** One of a few options, as chips. */
export function Choice<Value extends string>(
  props: ChoiceProps<Value, Value | null | undefined> & { onChange: (value: Value) => void },
) {
  return (
    <FieldFrame {...props}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
        {props.options.map(({ value, label }) => (
          <Chip
            key={value}
            exclusive
            label={label}
            selected={value === props.value}
            disabled={props.disabled}
            onPress={() => props.onChange(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Any number of a few options, as chips. */
export function MultiChoice<Value extends string>(
  props: ChoiceProps<Value, readonly Value[]> & { onChange: (values: Value[]) => void },
) {
  const toggle = (value: Value) =>
    props.onChange(
      props.value.includes(value)
        ? props.value.filter((held) => held !== value)
        : [...props.value, value],
    );
  return (
    <FieldFrame {...props}>
      <View role="group" aria-label={props.label} className="flex-row flex-wrap gap-2">
        {props.options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={props.value.includes(value)}
            disabled={props.disabled}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
