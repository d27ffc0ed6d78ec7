import { asWebLink } from '../native/desktop-input';
import { usePeople } from '../store';
import { makeStyles, type TextVariant } from '../theme';
import { Text, type TextProps } from './Text';
import { followLink } from './media/follow-link';
import { linkLabel, toSegments } from './text-segments';

interface LinkedTextProps extends Pick<TextProps, 'align' | 'selectable' | 'style'> {
  body: string;
  mentionIds?: readonly string[];
  variant?: TextVariant;
  onLongPress?: () => void;
}

/** People's words, with their links ready to tap and their mentions in bold. */
export function LinkedText({
  body,
  mentionIds = [],
  variant,
  onLongPress,
  ...layout
}: LinkedTextProps) {
  const styles = useStyles();
  const mentions = usePeople(mentionIds).map(({ id, display_name: name }) => ({ id, name }));
  return (
    <Text variant={variant} {...layout}>
      {toSegments(body, mentions).map((segment, index) => {
        if (segment.kind === 'plain') return segment.text;
        if (segment.kind === 'mention') {
          return (
            <Text key={index} variant="strong" color="accentText">
              {segment.text}
            </Text>
          );
        }
        return (
          <Text
            key={index}
            role="link"
            variant={variant}
            {...asWebLink(segment.url)}
            onPress={(event) => {
              event.preventDefault();
              followLink(segment.url);
            }}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {linkLabel(segment)}
          </Text>
        );
      })}
    </Text>
  );
}

const useStyles = makeStyles(() => ({ link: { textDecorationLine: 'underline' } }));
