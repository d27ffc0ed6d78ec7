import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Text } from './Text';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Lets the control name the hint or error as its description. */
  noteId?: string;
  children: ReactNode;
}

/** A form control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, noteId, children }: LabelledProps) {
  const styles = useStyles();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {label ? (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { gap: space.xs } }));
