import { useState } from 'react';
import { View } from 'react-native';
import { AppBar, Screen, Segments, useSearch } from '../../components';
import type { ScreenProps } from '../../navigation/params';
import { useOpenChat } from '../../navigation/use-open-target';
import { useConversation } from '../../store';
import { makeStyles } from '../../theme';
import { SelectButton } from '../selection/SelectionBar';
import { useSelection } from '../selection/use-selection';
import { SharedFiles, SharedLinks, SharedPhotos } from './shared-lists';

const sections = {
  Photos: { List: SharedPhotos, searchLabel: 'Search names and captions' },
  Files: { List: SharedFiles, searchLabel: 'Search names and contents' },
  Links: { List: SharedLinks, searchLabel: 'Search by title or site' },
};
type Section = keyof typeof sections;

const options = Object.keys(sections).map((label) => ({ label, value: label as Section }));

export function SharedScreen({ route }: ScreenProps<'Shared'>) {
  const styles = useStyles();
  const openChat = useOpenChat();
  const { conversationId } = route.params;
  const group = useConversation(conversationId, (chat) => chat.group);
  const peer = useConversation(conversationId, (chat) => chat.peer);
  const [section, setSection] = useState<Section>('Photos');
  const { List, searchLabel } = sections[section];
  const { field, q } = useSearch(searchLabel);
  const selection = useSelection(`${section} ${q ?? ''}`);
  const chatName = group?.name ?? peer?.display_name;

  return (
    <Screen>
      <AppBar title="Shared" subtitle={chatName}>
        {section !== 'Links' && <SelectButton selection={selection} />}
      </AppBar>
      <View style={styles.sections}>
        <Segments label="Kind" options={options} value={section} onChange={setSection} />
      </View>
      {field}
      <List
        conversationId={conversationId}
        groupId={group?.id}
        chatName={chatName}
        q={q}
        selection={selection}
        showInChat={(seq) =>
          openChat({ conversation_id: conversationId, group_id: group?.id ?? null, seq })
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  sections: { paddingHorizontal: space.lg, paddingTop: space.md },
}));
