import type { Person } from '@pgc/shared';
import type { ComponentProps } from 'react';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

type PersonRowProps = { person: Person } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function PersonRow({ person, ...row }: PersonRowProps) {
  const name = person.display_name;
  return <ListRow {...row} title={name} leading={<Avatar name={name} of={person} />} />;
}
