import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { AppBar } from './AppBar';
import { Loaded } from './Loaded';
import { Screen } from './Screen';

/** One thing from the server, on a scrolling page of its own. */
export function DetailScreen<Data>({ children, ...loaded }: ComponentProps<typeof Loaded<Data>>) {
  return (
    <Loaded {...loaded}>
      {(data) => (
        <Screen>
          <AppBar title={loaded.title} />
          <ScrollView>{children(data)}</ScrollView>
        </Screen>
      )}
    </Loaded>
  );
}
