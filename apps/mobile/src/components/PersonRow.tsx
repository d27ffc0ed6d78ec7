import type { Person } from '@pgc/shared';
import type { ComponentProps } from 'react';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

type PersonRowProps = { person: Person } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function PersonRow({
  person: { display_name: name, avatar_url: url },
  ...row
}: PersonRowProps) {
  return <ListRow {...row} title={name} leading={<Avatar name={name} url={url} />} />;
}
