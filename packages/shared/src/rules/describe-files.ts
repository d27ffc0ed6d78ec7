import type { Attachment } from '../contract/media';

/** Stands for a message that has files and no words. */
export function describeFiles(files: Pick<Attachment, 'kind' | 'name'>[]): string {
  const [first, second] = files;
  if (!first) return '';
  if (!second) return first.kind === 'photo' ? 'Photo' : first.name;
  return `${files.length} ${files.every(({ kind }) => kind === 'photo') ? 'photos' : 'files'}`;
}
