import { lightFormat, parseISO } from 'date-fns';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeInput } from '../native/DateTimeInput';
import { makeStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Labelled } from './Labelled';

interface DateTimeFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
  /** `datetime` holds an ISO instant and `date` holds YYYY-MM-DD. Either is null while empty. */
  mode?: 'date' | 'datetime';
  optional?: boolean;
}

export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'datetime',
  optional,
}: DateTimeFieldProps<Input, Output>) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const write = (date: Date) =>
    mode === 'date' ? lightFormat(date, 'yyyy-MM-dd') : date.toISOString();
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[styles.line, fieldState.invalid && styles.invalid]}>
        <View style={styles.input}>
          <DateTimeInput
            mode={mode}
            label={label}
            value={field.value ? parseISO(field.value) : null}
            onChange={(date) => field.onChange(date && write(date))}
            onBlur={field.onBlur}
            placeholder={mode === 'date' ? 'choose a date' : 'choose a date and time'}
            textStyle={styles.text}
            placeholderColor={colors.muted}
            colorScheme={scheme === 'light' ? 'light' : 'dark'}
          />
        </View>
        {optional && field.value ? (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            color="muted"
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, line, size, type }) => ({
  line: { flexDirection: 'row', borderBottomWidth: line.hair, borderColor: colors.outline },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  text: { ...type.input, color: colors.text },
}));
