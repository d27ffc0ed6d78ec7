import { isValid, lightFormat, parseISO } from 'date-fns';
import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeInput } from '../native/DateTimeInput';
import { makeStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Labelled } from './Labelled';

/** Stands for a date without its time, or the like. No schema accepts it. */
const INCOMPLETE = 'incomplete';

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
  const [timesCleared, setTimesCleared] = useState(0);
  const incomplete = field.value === INCOMPLETE;
  const missing = mode === 'date' ? 'Give the day, month and year' : 'Give both a date and a time';
  const error = fieldState.error && (incomplete ? missing : fieldState.error.message);

  function write(date: Date) {
    if (!isValid(date)) return INCOMPLETE;
    return mode === 'date' ? lightFormat(date, 'yyyy-MM-dd') : date.toISOString();
  }

  function clear() {
    field.onChange(null);
    // Only a new input forgets a partly typed date.
    setTimesCleared(timesCleared + 1);
  }

  return (
    <Labelled label={label} hint={hint} error={error}>
      <View style={[styles.line, fieldState.invalid && styles.invalid]}>
        <View style={styles.input}>
          <DateTimeInput
            key={timesCleared}
            mode={mode}
            label={label}
            value={field.value && !incomplete ? parseISO(field.value) : null}
            onChange={(date) => field.onChange(date && write(date))}
            onBlur={field.onBlur}
            placeholder={mode === 'date' ? 'choose a date' : 'choose a date and time'}
            textStyle={styles.text}
            placeholderColor={colors.muted}
            colorScheme={scheme === 'light' ? 'light' : 'dark'}
          />
        </View>
        {optional && field.value ? (
          <IconButton icon="close" label={`Clear ${label}`} color="muted" onPress={clear} />
        ) : null}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, line, size, type }) => ({
  line: { flexDirection: 'row', borderBottomWidth: line.hair, borderColor: colors.outline },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  text: { ...type.dateInput, color: colors.text },
}));
