import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '../../i18n/describe-error';
import { describeIssue } from '../../i18n/describe-issue';
import { ApiError } from '../../services/api-errors';

export interface AppForm<Input extends FieldValues, Output = Input> extends UseFormReturn<Input, unknown, Output> {
  /**
   * A press handler that validates the form, then calls `saveValues`. If that throws, the input is kept, and the error
   * is shown by `FormError` or beside the field that the server names.
   */
  createSubmitHandler(saveValues: (values: Output) => unknown): () => Promise<void>;
}

/** A form that is validated by the same `schema` as the server's request. */
export function useAppForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
  // A second tap can arrive before the render that disables the button.
  const isSubmitting = useRef(false);

  const showSaveError = (error: unknown): void => {
    const field = error instanceof ApiError ? error.details.fields?.[0]?.field : undefined;
    const name = field !== undefined && field in form.getValues() ? (field as FieldPath<Input>) : 'root';
    form.setError(name, { message: describeError(error) });
  };

  return {
    ...form,
    createSubmitHandler: (saveValues) => async () => {
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      await form.handleSubmit(async (values) => {
        try {
          await saveValues(values);
        } catch (error) {
          showSaveError(error);
        }
      })();
      isSubmitting.current = false;
    },
  };
}
