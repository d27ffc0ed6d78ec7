import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { SyntheticEvent } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput';

const kinds = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

/** Without a maximum, Chromium lets the year run to six digits. */
const LAST_DAY = new Date(9999, 11, 31);

/** The browser's own picker, in local time. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { value, onChange, colorScheme } = props;
  const { type, pattern } = kinds[props.mode];
  const shown = value ? format(value, pattern) : '';

  function report({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) {
    // The field shows no seconds, which merely passing through it must not drop.
    if (shown && input.value === shown) return;
    onChange(input.value || input.validity.badInput ? parseISO(input.value) : null);
  }

  return (
    <Text style={[props.textStyle, styles.frame]}>
      <input
        type={type}
        aria-label={props.label}
        value={shown}
        min={props.minimum && format(props.minimum, pattern)}
        max={format(props.maximum ?? LAST_DAY, pattern)}
        onChange={report}
        // Filling in or clearing part of the field leaves its value empty, and fires no change.
        onKeyUp={report}
        onBlur={(event) => {
          report(event);
          props.onBlur?.();
        }}
        style={{ ...bareInput, colorScheme, color: value ? 'inherit' : props.placeholderColor }}
      />
    </Text>
  );
}

const bareInput = {
  flex: 1,
  minWidth: 0,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  font: 'inherit',
};

const styles = StyleSheet.create({ frame: { display: 'flex', flexGrow: 1 } });
