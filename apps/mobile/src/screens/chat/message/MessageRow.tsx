import { memo } from 'react';
import { View } from 'react-native';
import { FoldedIfBlocked } from '../../../components';
import { useAccount } from '../../../store';
import { makeStyles, ThemeProvider, useTheme } from '../../../theme';
import { useChat } from '../chat-context';
import { DayDivider, Divider } from '../timeline/Divider';
import { isStored, type ChatRow } from '../timeline/rows';
import { Bubble } from './Bubble';
import { MenuButton } from './MenuButton';
import { Reactions } from './Reactions';
import { SenderName, SenderPicture } from './Sender';
import { EditFailure, UnsentActions } from './UnsentActions';

interface MessageRowProps {
  row: ChatRow;
  highlighted: boolean;
}

export const MessageRow = memo(function MessageRow({ row, highlighted }: MessageRowProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { groupId, openSheet } = useChat();
  const { item, senderId, startsRun } = row;
  const own = senderId === useAccount().userId;
  const hasGutter = groupId !== undefined && !own;
  const showsSender = hasGutter && startsRun;
  const onMenu = () => openSheet('menu', row.key);

  return (
    <>
      {row.startsDay && <DayDivider instant={item.created_at} />}
      {row.startsUnread && <Divider label="New messages" accent />}
      <FoldedIfBlocked authorId={senderId}>
        <View
          role="article"
          style={[
            styles.row,
            hasGutter && styles.withGutter,
            startsRun && styles.runStart,
            highlighted && styles.highlighted,
          ]}
        >
          {showsSender && <SenderPicture id={senderId} />}
          <View style={own ? styles.ownLine : styles.line}>
            <ThemeProvider scheme={own ? 'amber' : scheme}>
              <Bubble
                item={item}
                own={own}
                heading={showsSender && <SenderName id={senderId} onLongPress={onMenu} />}
                onMenu={onMenu}
                onReadMore={() => openSheet('wholeMessage', row.key)}
              />
            </ThemeProvider>
            <MenuButton onPress={onMenu} />
          </View>
          {own && isStored(item) && <EditFailure message={item} />}
          {isStored(item) ? (
            <Reactions message={item} own={own} onHold={() => openSheet('reactions', row.key)} />
          ) : (
            <UnsentActions job={item} />
          )}
        </View>
      </FoldedIfBlocked>
    </>
  );
});

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { paddingLeft: space.md, paddingRight: space.md, paddingBottom: space.xxs },
  withGutter: { paddingLeft: size.target, paddingRight: 0 },
  runStart: { paddingTop: space.xs },
  highlighted: { backgroundColor: colors.pressed },
  line: { flexDirection: 'row' },
  ownLine: { flexDirection: 'row-reverse' },
}));
