import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { describeError } from '../api/request-error';
import { makeStyles, useTheme } from '../theme';
import { duration } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SlipProps {
  message?: string;
  onUndo?: () => void;
}

function show(message: string, visibilityTime: number, props: SlipProps = {}) {
  Toast.show({ type: 'plain', text1: message, visibilityTime, props });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = (message: string) => show(message, duration.toast);

/** Says why something failed: `save().catch(toastError)`. */
export const toastError = (error: unknown) =>
  show(typeof error === 'string' ? error : describeError(error), duration.errorToast);

export function toastWithUndo(message: string, undo: () => Promise<void>) {
  function onUndo() {
    Toast.hide();
    undo().catch(toastError);
  }
  show(message, duration.undoToast, { onUndo });
}

const config: ToastConfig = {
  plain: ({ text1, isVisible, props }) =>
    isVisible && <Slip {...(props as SlipProps)} message={text1} />,
};

export function ToastHost() {
  const { size, space } = useTheme();
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="plain" topOffset={top + size.bar + space.sm} />;
}

function Slip({ message, onUndo }: SlipProps) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.slip, onUndo && styles.withUndo]}>
      <Text color="page" align="center" style={styles.message}>
        {message}
      </Text>
      {onUndo && (
        <Touchable feedback="fade" onPress={onUndo} style={styles.undo}>
          <Text variant="strong" color="page" style={styles.undoLabel}>
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  slip: {
    maxWidth: size.prose,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
  withUndo: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 0,
    pointerEvents: 'auto',
  },
  undo: { justifyContent: 'center', paddingHorizontal: space.lg },
  undoLabel: { textDecorationLine: 'underline' },
}));
