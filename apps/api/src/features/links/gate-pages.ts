import { couldBeSiteName, classifyTitle, makesDemand } from './gate-wording';
import type { ParsedPage } from './parse-page';
import { scanHtml } from './scan-html';

const GATE_HOST = /^(?:accounts?|auth|consent|guce|idp?|login|myprivacy|signin|sso)\.[^.]+\./;
const GATE_PATH =
  /\/(?:(?:service|wp-)?log[-_]?[io]n|sign[-_]?in|auth(?:wall|orize)?|oauth2?|sso|(?:cookie|collect|privacy)?[-_]?consent|cookie[-_]?wall)(?:[/.;]|$)/i;
const GATE_TITLE =
  /^(?:(?:sign|log)[ -]?in(?:$| to | or | ?[-–|·•:])|before you continue|cookie consent)/i;
/** Articles have such addresses too. */
const SUSPECT_PLACE =
  /(?:^|[/.])(?:(?:show)?captcha|challenge|sorry|blocked|verify|(?:ro)?bot[-_]?check|queue(?:-it)?|waiting[-_]?room|no[-_]?cookies?|cookies?[-_]?(?:absent|disabled|required|check|error))(?:[/.;]|$)/i;
const CHALLENGE_SCRIPT =
  /_cf_chl_opt|captcha-delivery\.com|px-captcha|gokuProps|validateCaptcha|anubis_challenge|Incapsula incident/;
/** Ordinary forms have these too. */
const CAPTCHA_WIDGET = /class=["']?(?:g-recaptcha|h-captcha|cf-turnstile)/;
/** No gate has this much to say. */
const ARTICLE_LENGTH = 1200;

/** The start of what a visitor would see. */
async function readBody(html: string) {
  const body = { text: '', isArticle: false, hasFields: false };
  const isLong = () => body.text.length >= ARTICLE_LENGTH;
  const append = (text: string) => {
    if (!isLong() && (text.trim() || !body.text.endsWith(' ')))
      body.text = (body.text + text).replace(/\s+/g, ' ');
  };
  await scanHtml(html, {
    onTag(name, { type = 'text' }) {
      body.isArticle ||= name === 'article';
      body.hasFields ||= name === 'input' && /^(?:text|email|tel)$/i.test(type);
      append(' ');
    },
    onText: (text, within) => append(within.length === 0 ? text : ' '),
    hasEnough: isLong,
  });
  return { ...body, isArticle: body.isArticle || isLong() };
}

/** A gate in any language has to remember where the visitor was going. */
function remembers(landed: URL, asked: URL): boolean {
  if (asked.pathname === '/') return false;
  return [...landed.searchParams].some(
    ([name, value]) =>
      /next|return|continue|redirect_?(?:to|ur[il])?$|callback|dest|goto/i.test(name) &&
      value.includes(asked.pathname),
  );
}

const placeOf = (url: URL) => url.host.replace(/^www\./, '') + url.pathname.replace(/\/$/, '');

const isSignInOrConsent = (asked: URL, { url, title }: ParsedPage) =>
  GATE_HOST.test(url.hostname) ||
  GATE_PATH.test(url.pathname) ||
  GATE_TITLE.test(title ?? '') ||
  remembers(url, asked);

/**
 * Whether a page stands in for the one that was linked: a sign-in, a robot check, a queue or a
 * notice about cookies. A page that is about such things has a description or a text of its own.
 */
export async function isGate(asked: URL, page: ParsedPage): Promise<boolean> {
  const wasRedirected = placeOf(asked) !== placeOf(page.url);
  if (wasRedirected && isSignInOrConsent(asked, page)) return true;
  if (page.isWork) return false;

  const title = page.title ?? '';
  const likelihood = classifyTitle(title);
  const isSuspectPlace = wasRedirected && SUSPECT_PLACE.test(placeOf(page.url));
  if (likelihood === 'certain') return true;
  const { hasSharingTags, description, html } = page;
  if (hasSharingTags && description && !makesDemand(description)) return false;
  const isSuspect = likelihood === 'likely' || isSuspectPlace;
  if (!isSuspect && (hasSharingTags || !couldBeSiteName(title))) return false;

  const { text, isArticle, hasFields } = await readBody(html);
  if (isArticle) return false;
  return (
    isSuspect ||
    makesDemand(text) ||
    CHALLENGE_SCRIPT.test(html) ||
    (!hasFields && CAPTCHA_WIDGET.test(html))
  );
}
