import { createContext, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeError, RequestError } from '../api/request-error';

/** Submits the enclosing form, for the Enter key of its last field. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/**
 * Validates, then saves. A refusal lands beside the field that it names, or else in
 * `errors.root`, and the form keeps what was typed.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => void {
  const running = useRef(false);

  async function saveOrExplain(values: Output) {
    try {
      await save(values);
    } catch (error) {
      const field = error instanceof RequestError ? error.field : undefined;
      const problem = { message: describeError(error) };
      const typed: unknown = field && form.getValues()[field];
      if (field && typeof typed === 'string') {
        form.setError(field as Path<Input>, problem, { shouldFocus: true });
      } else {
        form.setError('root', problem);
      }
    }
  }

  return () => {
    if (running.current) return;
    running.current = true;
    void form
      .handleSubmit(saveOrExplain)()
      .finally(() => (running.current = false));
  };
}
