import type { GroupLabel, Person } from '@pgc/shared';
import { groups, users } from '../../db/schema';
import { tileUrl } from '../media/attachment';

export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarId: users.avatarId,
};

export function toPerson(row: Pick<typeof users.$inferSelect, keyof typeof personColumns>): Person {
  return { id: row.id, display_name: row.displayName, avatar_url: tileUrl(row.avatarId) };
}

export const groupLabelColumns = { id: groups.id, name: groups.name, photoId: groups.photoId };

export function toGroupLabel(
  row: Pick<typeof groups.$inferSelect, keyof typeof groupLabelColumns>,
): GroupLabel {
  return { id: row.id, name: row.name, photo_url: tileUrl(row.photoId) };
}
