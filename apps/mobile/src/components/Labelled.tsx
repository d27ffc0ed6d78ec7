import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';
import { InvalidControls } from './use-scroll-to-error';

interface LabelledProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Lets the control name the hint or error as its description. */
  noteId?: string;
  children?: ReactNode;
}

/** A form control with its label above, and its error and hint below. */
export function Labelled({ label, hint, error, noteId, children }: LabelledProps) {
  const styles = useStyles();
  const invalid = useContext(InvalidControls);
  const ref = useRef<View>(null);
  useEffect(() => {
    const view = ref.current;
    if (!error || !view) return;
    invalid?.add(view);
    return () => void invalid?.delete(view);
  }, [error, invalid]);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      {label ? (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      ) : null}
      {children}
      {error ? <ErrorText id={noteId}>{error}</ErrorText> : null}
      {hint ? (
        <Text id={error ? undefined : noteId} aria-live="polite" variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ field: { gap: space.xs } }));
