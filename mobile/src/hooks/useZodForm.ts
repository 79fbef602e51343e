import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/api/ApiError';
import { describeError } from '@/utils/describeError';

/** react-hook-form on a contract schema, with the server's refusals shown where they belong. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submitting = useRef(false);

  const showError = (error: unknown) => {
    const field = error instanceof ApiError ? error.details.field?.split('.')[0] : undefined;
    const name = field && field in form.getValues() ? (field as Path<Input>) : 'root';
    form.setError(name, { message: describeError(error) });
  };

  /** A press handler. What `save` throws appears beside its field, or else in `FormError`. */
  const submit = (save: (values: Output) => unknown) => () => {
    // A busy button ignores presses, but the keyboard's own key does not.
    if (submitting.current) return;
    submitting.current = true;
    void form
      .handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (error) {
          showError(error);
        }
      })()
      .finally(() => (submitting.current = false));
  };

  return { ...form, submit };
}
