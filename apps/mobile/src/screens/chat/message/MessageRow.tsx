import { memo, useState } from 'react';
import { View } from 'react-native';
import { Avatar, FoldedIfBlocked, Icon, Text, Touchable } from '../../../components';
import { useAccount, usePerson } from '../../../store';
import { makeStyles, ThemeProvider, useTheme } from '../../../theme';
import { useChat } from '../chat-context';
import { DayDivider, Divider } from '../timeline/Divider';
import { isStored, type ChatRow } from '../timeline/rows';
import { Bubble } from './Bubble';
import { Reactions } from './Reactions';
import { EditFailure, UnsentActions } from './UnsentActions';

interface MessageRowProps {
  row: ChatRow;
  highlighted: boolean;
}

export const MessageRow = memo(function MessageRow({ row, highlighted }: MessageRowProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { groupId, openMenu } = useChat();
  const { item, senderId, startsRun } = row;
  const own = senderId === useAccount().userId;
  const onMenu = () => openMenu(row.key);

  return (
    <>
      {row.startsDay && <DayDivider instant={item.created_at} />}
      {row.startsUnread && <Divider label="New messages" accent />}
      <FoldedIfBlocked authorId={senderId}>
        <View
          role="article"
          style={[styles.row, startsRun && styles.runStart, highlighted && styles.highlighted]}
        >
          {startsRun && groupId && !own && <Sender id={senderId} />}
          <View style={own ? styles.ownLine : styles.line}>
            <ThemeProvider scheme={own ? 'amber' : scheme}>
              <Bubble item={item} own={own} onMenu={onMenu} />
            </ThemeProvider>
            <MenuButton onPress={onMenu} />
          </View>
          {own && isStored(item) && <EditFailure message={item} />}
          {isStored(item) ? <Reactions message={item} own={own} /> : <UnsentActions job={item} />}
        </View>
      </FoldedIfBlocked>
    </>
  );
});

function Sender({ id }: { id: string }) {
  const styles = useStyles();
  const person = usePerson(id);
  const name = person?.display_name ?? '';
  return (
    <View style={styles.sender}>
      <Avatar name={name} of={person} size="tiny" />
      <Text variant="caption" color="muted" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

/** What a long press does, for a mouse, a keyboard and a screen reader. */
function MenuButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  const show = () => setShown(true);
  const hide = () => setShown(false);
  return (
    <Touchable
      label="Message options"
      onPress={onPress}
      onHoverIn={show}
      onFocus={show}
      onHoverOut={hide}
      onBlur={hide}
      style={styles.menuButton}
    >
      {shown && <Icon name="more" color="muted" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, fonts, space }) => ({
  row: { paddingHorizontal: space.md, paddingBottom: space.xs },
  runStart: { paddingTop: space.sm },
  highlighted: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
  sender: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  name: { flexShrink: 1, fontFamily: fonts.medium },
  menuButton: { alignItems: 'center', justifyContent: 'center' },
}));
