import type { ReactNode } from 'react';
import { AppBar } from './AppBar';
import { Pending } from './Pending';
import { Screen } from './Screen';

interface LoadedProps<Data> {
  title: string;
  query: { data: Data | undefined; error: unknown; retry: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a screen once its data is there, and until then a bar over a spinner or the error. */
export function Loaded<Data>({ title, query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <AppBar title={title} />
      <Pending error={query.error} onRetry={query.retry} />
    </Screen>
  );
}
