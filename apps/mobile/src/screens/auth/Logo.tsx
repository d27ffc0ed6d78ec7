import { View } from 'react-native';
import { Path, Svg } from '../../native/svg';
import { useTheme } from '../../theme';

export function Logo() {
  const { colors, size } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size.logo} height={size.logo} viewBox="4 5 40 40">
        <Path d="M4 6h28v20H12l-8 8z" fill={colors.accent} />
        <Path d="M36 16h8v28l-8-7H18v-7h18z" fill={colors.text} />
      </Svg>
    </View>
  );
}
