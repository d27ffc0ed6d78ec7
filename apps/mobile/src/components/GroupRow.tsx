import type { GroupLabel } from '@pgc/shared';
import type { ComponentProps } from 'react';
import { Avatar } from './Avatar';
import { ListRow } from './ListRow';

type GroupRowProps = { group: GroupLabel } & Omit<ComponentProps<typeof ListRow>, 'title'>;

export function GroupRow({ group, ...row }: GroupRowProps) {
  return <ListRow {...row} title={group.name} leading={<Avatar name={group.name} of={group} />} />;
}
