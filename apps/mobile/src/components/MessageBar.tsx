import { useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fitToText, isSendKey, keepsFocus } from '../native/desktop-input';
import { makeStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import type { IconName } from './icon-paths';

interface MessageBarProps extends TextInputProps {
  label: string;
  fieldRef: RefObject<TextInput | null>;
  sendButton?: { icon: IconName; label: string };
  canSend: boolean;
  onSend: () => void;
  /** Buttons before the field. */
  children?: ReactNode;
}

/** A field that grows with its text, beside Send. */
export function MessageBar({
  label,
  fieldRef,
  sendButton = { icon: 'send', label: 'Send' },
  canSend,
  onSend,
  children,
  ...input
}: MessageBarProps) {
  const styles = useStyles();
  const { colors, scheme, textScale } = useTheme();
  useLayoutEffect(() => fitToText(fieldRef.current), [fieldRef, input.value, textScale]);
  return (
    <View style={styles.bar}>
      {children}
      <TextInput
        {...input}
        ref={fieldRef}
        multiline
        allowFontScaling={false}
        aria-label={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance={scheme === 'light' ? 'light' : 'dark'}
        onKeyPress={(event) => {
          if (!isSendKey(event)) return;
          event.preventDefault();
          if (canSend) onSend();
        }}
        style={styles.field}
      />
      <IconButton
        {...keepsFocus}
        {...sendButton}
        color={canSend ? 'onAccent' : 'muted'}
        disabled={!canSend}
        onPress={onSend}
        style={canSend && styles.ready}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}

const useStyles = makeStyles(({ chat, colors, largeText, line, size, space, type }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: space.sm,
    borderTopWidth: line.hair,
    borderColor: colors.rule,
  },
  field: {
    ...type.messageInput,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: Math.max(chat.composerMaxHeight, 3 * type.messageInput.lineHeight + 2 * space.md),
    paddingHorizontal: space.sm,
    paddingTop: largeText ? space.sm : space.md,
    paddingBottom: largeText ? space.sm : space.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  ready: { backgroundColor: colors.accent },
  pressed: { backgroundColor: colors.accentPressed },
}));
