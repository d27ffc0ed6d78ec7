import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { makeStyles, useTheme } from '../theme';
import { duration } from '../theme/metrics';
import { describeError } from '../api/request-error';
import { Text } from './Text';

function show(message: string, visibilityTime: number) {
  Toast.show({ type: 'plain', text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = (message: string) => show(message, duration.toast);

/** Says why something failed: `save().catch(toastError)`. */
export const toastError = (error: unknown) =>
  show(typeof error === 'string' ? error : describeError(error), duration.errorToast);

const config: ToastConfig = {
  plain: ({ text1, isVisible }) => isVisible && <Slip message={text1} />,
};

export function ToastHost() {
  const { size, space } = useTheme();
  const { top } = useSafeAreaInsets();
  return <Toast config={config} type="plain" topOffset={top + size.bar + space.sm} />;
}

function Slip({ message }: { message?: string }) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.slip}>
      <Text color="page" align="center">
        {message}
      </Text>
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
}));
