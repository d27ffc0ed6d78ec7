import { findLinks, type LinkPreview } from '@pgc/shared';
import type { Caller, Context } from '../../context';
import { cardFor, storeCardImage } from './cards';
import { NO_CARD } from './fetch-card';
import { languagesOf } from './languages';
import { allowsPreviews } from './preview-setting';
import { toLinkPreview } from './to-preview';

export async function previewLink(
  ctx: Context,
  { userId, acceptLanguage }: Pick<Caller, 'userId' | 'acceptLanguage'>,
  written: string,
): Promise<LinkPreview> {
  const [found] = findLinks(written);
  const url = found?.start === 0 && found.end === written.length ? found.url : written;
  const card = (await allowsPreviews(ctx.db, userId))
    ? await cardFor(ctx, url, { languages: languagesOf(acceptLanguage), withImage: true })
    : NO_CARD;
  return toLinkPreview({ ...card, url }, await storeCardImage(ctx, card, userId));
}
