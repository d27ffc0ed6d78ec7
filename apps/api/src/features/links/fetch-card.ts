import { sniffFormat } from '@pgc/shared';
import { CookieJar } from 'tough-cookie';
import type { Context } from '../../context';
import { fetchFirstImage, isWebPicture, toCardImage, type CardImage } from './card-image';
import { toTitle } from './card-text';
import { fetchResource, newAllowance, wasCutOff, type Resource } from './fetch-resource';
import { isGate } from './gate-pages';
import { classifyTitle } from './gate-wording';
import type { Visit } from './guarded-request';
import { pdfName, renderFirstPage } from './linked-pdf';
import { parsePage, type ParsedPage } from './parse-page';

export interface Card {
  title: string | null;
  description: string | null;
  image: CardImage | null;
}

export interface CardRequest {
  url: URL;
  languages: string;
  withImage: boolean;
}

export const NO_CARD: Card = { title: null, description: null, image: null };

const isPdf = ({ body, contentType }: Resource) =>
  sniffFormat(body, /pdf/i.test(contentType) ? 'pdf' : '') === 'pdf';

const isPage = (resource: Resource) =>
  resource.kind === 'page' && !isPdf(resource) && !isWebPicture(resource.body);

/** A real page sends those without scripts to an apology. A link shortener sends them onward. */
function onwardUrl({ refreshUrl, noscriptUrl, title }: ParsedPage): URL | null {
  if (refreshUrl || !noscriptUrl) return refreshUrl;
  return !title || /^https?:/.test(title) || classifyTitle(title) ? noscriptUrl : null;
}

/** The page or file that a browser would end up showing. */
async function follow(
  url: URL,
  visit: Visit,
  allowance = newAllowance(),
): Promise<ParsedPage | Resource | null> {
  const resource = await fetchResource(url, visit, allowance);
  if (!resource || !isPage(resource)) return resource;
  const page = await parsePage(resource);
  const onward = onwardUrl(page);
  return onward ? follow(onward, visit, allowance) : page;
}

async function cardOfFile(ctx: Context, { url, withImage }: CardRequest, file: Resource) {
  if (!isPdf(file))
    return withImage ? { ...NO_CARD, image: await toCardImage(file.body) } : NO_CARD;
  const image = withImage && !wasCutOff(file) ? await renderFirstPage(ctx, file.body) : null;
  return { ...NO_CARD, title: toTitle(pdfName(url, file)), image };
}

/** Whatever the site does, the worst outcome is `NO_CARD`. */
export async function fetchCard(ctx: Context, request: CardRequest): Promise<Card> {
  const { url, languages, withImage } = request;
  const visit = { settings: ctx.settings, languages, cookies: new CookieJar() };
  const found = await follow(url, visit);
  if (!found) return NO_CARD;
  if ('body' in found) return cardOfFile(ctx, request, found);
  if (await isGate(url, found)) return NO_CARD;

  const { title, description, imageUrls } = found;
  const image = withImage ? await fetchFirstImage(imageUrls, visit) : null;
  return title || image ? { title, description, image } : NO_CARD;
}
