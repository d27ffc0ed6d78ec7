import type { ReactNode } from 'react';
import { isGone, wasDeleted } from '../api/request-error';
import { AppBar } from './AppBar';
import { EmptyState } from './EmptyState';
import { Pending } from './Pending';
import { Screen } from './Screen';

interface LoadedProps<Data> {
  title: string;
  /** What the screen shows, if that can be deleted. */
  noun?: string;
  query: { data: Data | undefined; error: unknown; retry: () => unknown };
  children: (data: Data) => ReactNode;
}

const describeLoss = (noun: string, error: unknown) =>
  wasDeleted(error)
    ? { title: `This ${noun} was deleted`, message: 'Nobody in the group can see it any more.' }
    : {
        title: `This ${noun} is gone`,
        message: "It was deleted, or you're no longer in its group.",
      };

/** Draws a screen once its data is there, and until then a bar over a spinner or the error. */
export function Loaded<Data>({ title, noun, query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <AppBar title={title} />
      {noun && isGone(query.error) ? (
        <EmptyState icon="trash" {...describeLoss(noun, query.error)} />
      ) : (
        <Pending error={query.error} onRetry={query.retry} />
      )}
    </Screen>
  );
}
