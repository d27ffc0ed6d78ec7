import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  Text,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { size } from '../theme/metrics';

export interface DateTimeInputProps {
  mode: 'date' | 'datetime';
  value: Date | null;
  /** Gets an invalid date while a browser's field is only partly filled in. */
  onChange: (value: Date | null) => void;
  onBlur?: () => void;
  label: string;
  placeholder: string;
  textStyle: StyleProp<TextStyle>;
  placeholderColor: string;
  colorScheme: 'light' | 'dark';
  minimum?: Date;
  maximum?: Date;
}

/** The system's own picker, in local time: dialogs on Android, wheels under the value on iOS. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { mode, value, onChange, onBlur, minimum, maximum } = props;
  const [wheelsShown, setWheelsShown] = useState(false);
  const start = value ?? maximum ?? minimum ?? new Date();
  const range = { minimumDate: minimum, maximumDate: maximum };
  const shownValue = value ? format(value, mode === 'date' ? 'PP' : 'PPp') : props.placeholder;

  function finish(_event: unknown, chosen: Date) {
    onChange(chosen);
    onBlur?.();
  }

  function askForTime(_event: unknown, day: Date) {
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: finish });
  }

  function press() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode: 'date',
        value: start,
        ...range,
        onValueChange: mode === 'date' ? finish : askForTime,
      });
      return;
    }
    // The wheels report only a turn, so what they first show has to count as chosen.
    if (wheelsShown) onBlur?.();
    else onChange(start);
    setWheelsShown(!wheelsShown);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={props.label}
        aria-valuetext={shownValue}
        onPress={press}
        style={styles.target}
      >
        <Text
          allowFontScaling={false}
          style={[props.textStyle, !value && { color: props.placeholderColor }]}
        >
          {shownValue}
        </Text>
      </Pressable>
      {wheelsShown && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={start}
          {...range}
          themeVariant={props.colorScheme}
          onValueChange={(_event, chosen) => onChange(chosen)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ target: { minHeight: size.target, justifyContent: 'center' } });
