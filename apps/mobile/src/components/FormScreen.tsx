import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { postponeReload } from '../native/page';
import { ActionScreen } from './ActionScreen';
import { Button } from './Button';
import { Notice } from './Notice';
import { useDiscardGuard } from './use-discard-guard';
import { InvalidControls, useScrollToError } from './use-scroll-to-error';
import { SubmitContext, useSubmit, type Save, type SubmitOptions } from './use-submit';

interface FormScreenProps<Input extends FieldValues, Output> extends SubmitOptions<Output> {
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** Saves and moves on. Whatever it throws is shown in the form. */
  onSubmit: Save<Output>;
  submitDisabled?: boolean;
  /** Leaves without asking, for a form that holds nothing worth keeping. */
  disposable?: boolean;
  /** Further buttons, under the main one. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output extends FieldValues>({
  form,
  ...props
}: FormScreenProps<Input, Output>) {
  const { errors, isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const submit = useSubmit(form, props.onSubmit, props);
  const { scrollRef, bodyRef, invalid, scrollToError } = useScrollToError();
  useEffect(() => void scrollToError(), [scrollToError, submitCount]);
  const unsaved = !props.disposable && isDirty;
  useDiscardGuard(unsaved && !isSubmitting);
  useEffect(() => (unsaved ? postponeReload() : undefined), [unsaved]);
  return (
    <ActionScreen
      title={props.title}
      scrollRef={scrollRef}
      bodyRef={bodyRef}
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
        <InvalidControls value={invalid}>{props.children}</InvalidControls>
      </SubmitContext>
    </ActionScreen>
  );
}
