import { ActivityIndicator } from 'react-native';
import { useTheme, type ColorName } from '../theme';

export function Spinner({ color = 'accentText' }: { color?: ColorName }) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors[color]} />;
}
