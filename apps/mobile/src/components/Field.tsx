import { useContext } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import { SubmitContext } from './use-submit';

interface FieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  /** Enter submits the form. */
  submits?: boolean;
}

/** A text field bound to a form. */
export function Field<Input extends FieldValues, Output>({
  control,
  name,
  submits,
  ...props
}: FieldProps<Input, Output>) {
  const submit = useContext(SubmitContext);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...(submits && { enterKeyHint: 'go', onSubmitEditing: submit })}
      {...props}
    />
  );
}
