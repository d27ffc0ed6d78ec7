import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { ActionScreen } from './ActionScreen';
import { Button } from './Button';
import { Notice } from './Notice';
import { useDiscardGuard } from './use-discard-guard';
import { SubmitContext, useSubmit } from './use-submit';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Saves and moves on. Whatever it throws is shown in the form. */
  onSubmit: (values: Output) => Promise<unknown>;
  submitDisabled?: boolean;
  /** Leaves without asking, for a form that holds nothing worth keeping. */
  disposable?: boolean;
  /** Further buttons, under the main one. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  form,
  ...props
}: FormScreenProps<Input, Output>) {
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  const submit = useSubmit(form, props.onSubmit);
  useDiscardGuard(!props.disposable && isDirty && !isSubmitting && !isSubmitSuccessful);
  return (
    <ActionScreen
      title={props.title}
      actions={
        <>
          {errors.root?.message ? <Notice tone="error">{errors.root.message}</Notice> : null}
          <Button
            label={props.submitLabel}
            onPress={submit}
            busy={isSubmitting}
            disabled={props.submitDisabled}
          />
          {props.footer}
        </>
      }
    >
      <SubmitContext value={props.submitDisabled ? undefined : submit}>
        {props.children}
      </SubmitContext>
    </ActionScreen>
  );
}
