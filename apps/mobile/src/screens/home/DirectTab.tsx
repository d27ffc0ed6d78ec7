import { AppBar, EmptyState, OptionRow } from '../../components';
import { useAppNavigation } from '../../navigation/params';
import { SearchButton } from '../search/SearchButton';
import { ChatList } from './ChatList';

export function DirectTab() {
  const navigation = useAppNavigation();
  const start = () => navigation.navigate('NewDirect');
  return (
    <>
      <AppBar home title="Direct">
        <SearchButton />
      </AppBar>
      <ChatList
        kind="direct"
        add={{ label: 'New message', onPress: start }}
        empty={
          <EmptyState
            icon="chat"
            title="No direct messages yet"
            message="Talk one to one with anyone who shares a group with you."
          >
            <OptionRow icon="edit" title="New message" onPress={start} />
          </EmptyState>
        }
      />
    </>
  );
}
