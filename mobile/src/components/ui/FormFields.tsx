import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Banner } from './Banner';
import { Choice, MultiChoice } from './Choice';
import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './dateTimeValue';
import { Field, type FieldProps } from './Field';
import type { FieldFrameProps } from './FieldFrame';
import { MoneyField } from './MoneyField';
import type { Option } from './option';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type OptionsProps = FieldFrameProps & { options: readonly Option[]; disabled?: boolean };

function useBinding<Values extends FieldValues, Output>({ control, name }: Bound<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  const { value, onChange, onBlur, ref } = field;
  return {
    picker: { value, onChange, error },
    text: { value: value ?? '', onChangeText: onChange, onBlur, ref, error },
  };
}

export function FormText<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldProps,
) {
  const { control, name, ...rest } = props;
  return <Field {...rest} {...useBinding(props).text} />;
}

export function FormMoney<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & FieldProps,
) {
  const { control, name, ...rest } = props;
  return <MoneyField {...rest} {...useBinding(props).text} />;
}

export function FormChoice<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & OptionsProps,
) {
  return <Choice {...props} {...useBinding(props).picker} />;
}

export function FormMultiChoice<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & OptionsProps,
) {
  return <MultiChoice {...props} {...useBinding(props).picker} />;
}

export function FormDateTime<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange'>,
) {
  return <DateTimeField {...props} {...useBinding(props).picker} />;
}

/** A failed save that is no one field's fault. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: Pick<Bound<Values, Output>, 'control'>) {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="danger" title={message} /> : null;
}
