import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '../native/svg';
import { useTheme, type ColorName, type Theme } from '../theme';
import { iconPaths, type IconName } from './icon-paths';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof Theme['size']['icon'];
  filled?: boolean;
  /** For an icon that says something that no text beside it does. */
  label?: string;
}

export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = 'regular',
  filled,
  label,
}: IconProps) {
  const theme = useTheme();
  const side = theme.size.icon[size];
  return (
    <View role={label ? 'img' : undefined} aria-label={label} aria-hidden={!label}>
      <Svg width={side} height={side} viewBox="0 0 24 24">
        <Path
          d={iconPaths[name]}
          fill={filled ? theme.colors[color] : 'none'}
          stroke={theme.colors[color]}
          strokeWidth={side < theme.size.icon.medium ? theme.line.bold : theme.line.icon}
          strokeLinecap="square"
        />
      </Svg>
    </View>
  );
});
