import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Labelled } from './Labelled';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder or place says what it is. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  leading,
  trailing,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={hideLabel ? undefined : label} hint={hint} error={error} noteId={noteId}>
      <View style={[styles.line, focused && styles.focused, error !== undefined && styles.invalid]}>
        {leading}
        <TextInput
          allowFontScaling={false}
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) ? noteId : undefined}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
          {...input}
          secureTextEntry={input.secureTextEntry && !revealed}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.style]}
        />
        {input.secureTextEntry && (
          <IconButton
            icon={revealed ? 'eyeOff' : 'eye'}
            label={revealed ? 'Hide what you typed' : 'Show what you typed'}
            color="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Labelled>
  );
}

const useStyles = makeStyles(({ colors, line, size, space, textScale, type }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingBottom: line.bold - line.hair,
    borderBottomWidth: line.hair,
    borderColor: colors.outline,
  },
  focused: { paddingBottom: 0, borderBottomWidth: line.bold, borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    color: colors.text,
    // The line below shows the focus instead of the browser's ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: size.multilineField * textScale, textAlignVertical: 'top' },
}));
