import { findLinks, type LinkPreview } from '@pgc/shared';
import type { Context } from '../../context';
import { cardFor, storeCardImage } from './cards';
import { toLinkPreview } from './to-preview';

export async function previewLink(
  ctx: Context,
  userId: string,
  written: string,
): Promise<LinkPreview> {
  const [found] = findLinks(written);
  const url = found?.start === 0 && found.end === written.length ? found.url : written;
  const card = await cardFor(ctx, url);
  return toLinkPreview({ ...card, url }, await storeCardImage(ctx, card, userId));
}
