import { StyleSheet, View } from 'react-native';
import { makeStyles, useTheme, type TextVariant, type Theme } from '../theme';
import { Icon } from './Icon';
import { initialOf } from './initial';
import { RemoteImage } from './media/RemoteImage';
import { Text } from './Text';

type AvatarSize = keyof Theme['size']['avatar'];

const lettering: Record<AvatarSize, TextVariant> = {
  tiny: 'micro',
  small: 'strong',
  medium: 'strong',
  row: 'heading',
  tile: 'display',
  large: 'hero',
};

interface AvatarProps {
  name: string;
  url: string | null | undefined;
  size?: AvatarSize;
}

/** The picture of a person or a group. Its name always stands beside it, so it is not read out. */
export function Avatar({ name, url, size = 'medium' }: AvatarProps) {
  const styles = useStyles();
  const initial = initialOf(name);
  const side = useTheme().size.avatar[size];
  return (
    <View aria-hidden style={[styles.tile, { width: side, height: side }]}>
      {initial ? (
        <Text variant={lettering[size]} color="accentText" allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        size === 'large' && <Icon name="photo" color="muted" size="large" />
      )}
      {url ? <RemoteImage url={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, line }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
    borderWidth: line.hair,
    borderColor: colors.rule,
  },
}));
