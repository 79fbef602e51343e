import { Field, type FieldProps } from './Field';
import { Text } from './Text';

/** Holds the text as typed; the contract's rupee schema turns it into paise. */
export function MoneyField(props: FieldProps) {
  return (
    <Field
      inputMode="decimal"
      autoComplete="off"
      leading={
        <Text variant={props.large ? 'figureLarge' : 'figure'} tone="muted" aria-hidden>
          ₹
        </Text>
      }
      {...props}
    />
  );
}
