import { useState } from 'react';
import { AppBar, EmptyState, OptionRow, Sheet } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { SearchButton } from '../search/SearchButton';
import { ChatList } from './ChatList';

export function GroupsTab() {
  const navigation = useAppNavigation();
  const [adding, setAdding] = useState(false);
  const waysIn = (
    <>
      <OptionRow
        icon="plus"
        title="Create a group"
        subtitle="You choose who gets in"
        onPress={() => navigation.navigate('CreateGroup')}
      />
      <OptionRow
        icon="key"
        title="Join with code"
        subtitle="From an invite you were sent"
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </>
  );
  return (
    <>
      <AppBar home title="Groups">
        <SearchButton />
      </AppBar>
      <ChatList
        kind="group"
        add={{ label: 'Add a group', onPress: () => setAdding(true) }}
        empty={
          <EmptyState
            icon="group"
            title="No groups yet"
            message="Start one for your family or friends. Only its members see what's in it."
          >
            {waysIn}
          </EmptyState>
        }
      />
      {adding && (
        <Sheet title="Add a group" onClose={() => setAdding(false)}>
          {waysIn}
        </Sheet>
      )}
    </>
  );
}
