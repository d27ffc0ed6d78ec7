import { isLookAlike, type LinkPreview } from '@pgc/shared';
import { View } from 'react-native';
import type { Referrer } from '../../attachments/referrers';
import { makeStyles } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RemoteImage } from './RemoteImage';
import { followLink } from './follow-link';
import { aspectRatioOf, croppedAspectRatio } from './grid-layout';

/** Narrower or squarer pictures are mostly logos, which look better small. */
const BANNER = { pixels: 300, aspectRatio: 1.2 };

export const hasCard = (link: LinkPreview) => Boolean(link.title ?? link.image_url);

interface LinkCardProps {
  link: LinkPreview;
  referrer: Referrer;
  /** Keeps the picture small, beside the words. */
  compact?: boolean;
  onLongPress?: () => void;
}

export function LinkCard({ link, referrer, compact, onLongPress }: LinkCardProps) {
  const styles = useStyles();
  const { title, description, domain, image_url: imageUrl } = link;
  const shape = { width: link.image_width, height: link.image_height };
  const isBanner =
    !compact &&
    (shape.width ?? 0) >= BANNER.pixels &&
    (!title || aspectRatioOf(shape) >= BANNER.aspectRatio);

  return (
    <Touchable
      accessibilityHint="Opens the link"
      onPress={() => followLink(link.url)}
      onLongPress={onLongPress}
      style={[styles.card, !isBanner && styles.sideBySide]}
    >
      {imageUrl && (
        <RemoteImage
          url={imageUrl}
          thumbhash={link.image_thumbhash}
          referrer={referrer}
          style={isBanner ? { aspectRatio: croppedAspectRatio(shape) } : styles.smallPicture}
        />
      )}
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {description || !hasCard(link) ? (
          <Text variant="caption" color="muted" numberOfLines={compact ? 1 : 2}>
            {description || link.url}
          </Text>
        ) : null}
        {/* Never cut short: the end of a domain is what tells whose it is. */}
        <Text variant="micro" color="accentText" align="left">
          {domain}
        </Text>
        {isLookAlike(domain) && (
          <Text variant="micro" color="danger">
            This address has letters that can pass for others
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ chat, colors, radius, space }) => ({
  card: { backgroundColor: colors.wash, borderRadius: radius.card, overflow: 'hidden' },
  sideBySide: { flexDirection: 'row' },
  smallPicture: { width: chat.trayTile, minHeight: chat.trayTile },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.sm,
  },
}));
