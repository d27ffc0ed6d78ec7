import type { ComponentProps } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

/** Says what went wrong, to screen readers too. */
export function ErrorText(props: ComponentProps<typeof Text> & { children: string }) {
  useAnnouncement(props.children);
  return <Text role="alert" aria-live="polite" variant="caption" color="danger" {...props} />;
}
