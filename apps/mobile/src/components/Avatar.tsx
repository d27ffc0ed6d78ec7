import type { GroupLabel, Person } from '@pgc/shared';
import { StyleSheet, View } from 'react-native';
import { referrerOf } from '../attachments/referrers';
import { makeStyles, personColor, useTheme, type TextVariant, type Theme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { initialOf } from './initial';
import { RemoteImage } from './media/RemoteImage';

type AvatarSize = keyof Theme['size']['avatar'];

const lettering: Record<AvatarSize, TextVariant> = {
  small: 'strong',
  medium: 'strong',
  row: 'heading',
  tile: 'display',
  large: 'hero',
};

type PictureOwner =
  | Pick<Person, 'id' | 'avatar_url'>
  | Pick<GroupLabel, 'id' | 'photo_url'>
  | { draftUrl: string | null };

function pictureOf(owner: PictureOwner) {
  if ('avatar_url' in owner) return { url: owner.avatar_url, referrer: referrerOf.person(owner) };
  if ('photo_url' in owner) return { url: owner.photo_url, referrer: referrerOf.group(owner) };
  return { url: owner.draftUrl, referrer: referrerOf.draft('picture') };
}

interface AvatarProps {
  name: string;
  /** Whose picture it is; or a new picture that is not saved yet. */
  of: PictureOwner | null | undefined;
  size?: AvatarSize;
}

/** The picture of a person or a group. Its name always stands beside it, so it is not read out. */
export function Avatar({ name, of, size = 'medium' }: AvatarProps) {
  const styles = useStyles();
  const picture = of && pictureOf(of);
  const initial = initialOf(name);
  const ink = of && 'avatar_url' in of ? personColor(of.id) : 'accentText';
  const side = useTheme().size.avatar[size];
  return (
    <View aria-hidden style={[styles.tile, { width: side, height: side }]}>
      {initial ? (
        <Text variant={lettering[size]} color={ink} allowFontScaling={false}>
          {initial}
        </Text>
      ) : (
        size === 'large' && <Icon name="photo" color="muted" size="large" />
      )}
      {picture?.url ? (
        <RemoteImage
          url={picture.url}
          referrer={picture.referrer}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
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
