import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText, Text, Touchable } from '../../../components';
import { directionOf } from '../../../components/wording';
import { makeStyles } from '../../../theme';
import { foldedText, isOnlyEmoji } from './body-shape';

interface BubbleTextProps {
  body: string;
  mentionIds: readonly string[];
  deleted: boolean;
  time: string;
  onMenu: () => void;
  onReadMore: () => void;
}

/** A bubble's words and its time. */
export function BubbleText({ body, mentionIds, deleted, time, ...props }: BubbleTextProps) {
  const styles = useStyles();
  if (deleted) {
    return (
      <EndingInTime time={time} direction="ltr">
        <Text color="muted">Message deleted</Text>
      </EndingInTime>
    );
  }
  if (body === '') return <BesideTime time={time} />;
  if (isOnlyEmoji(body)) {
    return (
      <BesideTime time={time}>
        <Text variant="loneEmoji">{body}</Text>
      </BesideTime>
    );
  }

  const shown = foldedText(body);
  const words = <LinkedText body={shown} mentionIds={mentionIds} onLongPress={props.onMenu} />;
  const direction = directionOf(body);
  // Android gives each paragraph its own direction, so a mixed text could end at either side.
  if (shown === body && directionOf(body.slice(body.lastIndexOf('\n') + 1)) === direction) {
    return (
      <EndingInTime time={time} direction={direction}>
        {words}
      </EndingInTime>
    );
  }
  return (
    <>
      <View style={styles.words}>{words}</View>
      <BesideTime time={time}>
        {shown !== body && (
          <Touchable
            feedback="fade"
            onPress={props.onReadMore}
            onLongPress={props.onMenu}
            style={styles.readMore}
          >
            <Text variant="strong" color="accentText">
              Read more
            </Text>
          </Touchable>
        )}
      </BesideTime>
    </>
  );
}

interface TimeProps {
  time: string;
  children?: ReactNode;
}

/**
 * An unseen copy of the time flows after the words, and so keeps room for it on their last line,
 * or else on the next, with nothing to measure. That copy is also the one that is read out.
 */
function EndingInTime({ time, direction, children }: TimeProps & { direction: 'ltr' | 'rtl' }) {
  const styles = useStyles();
  // The mark keeps the copy at the line's end after words that run the other way.
  const mark = direction === 'rtl' ? '\u200F' : '\u200E';
  return (
    <View style={styles.words}>
      <Text style={styles[direction]}>
        {children}
        <Text selectable={false} style={styles.room}>
          {` ${mark}\u00A0\u00A0${time.replaceAll(' ', '\u00A0')}`}
        </Text>
      </Text>
      <Text aria-hidden variant="micro" color="muted" style={styles[`${direction}Time`]}>
        {time}
      </Text>
    </View>
  );
}

function BesideTime({ time, children }: TimeProps) {
  const styles = useStyles();
  return (
    <View style={styles.beside}>
      {children}
      <Text variant="micro" color="muted" style={styles.timeBeside}>
        {time}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space, type: { micro } }) => ({
  words: { marginHorizontal: space.sm, marginVertical: space.xxs },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  room: { fontFamily: micro.fontFamily, fontSize: micro.fontSize, opacity: 0 },
  ltrTime: { position: 'absolute', bottom: 0, right: 0, maxWidth: '100%' },
  rtlTime: { position: 'absolute', bottom: 0, left: 0, maxWidth: '100%' },
  beside: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    marginHorizontal: space.sm,
  },
  timeBeside: { flexShrink: 1, marginLeft: 'auto', marginVertical: space.xxs },
  readMore: { justifyContent: 'center' },
}));
