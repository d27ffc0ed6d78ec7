const MAX_LANGUAGES = 6;
const ENTRY =
  /^\s*([a-z]{2,3})((?:-[a-z0-9]{2,8}){0,2})[a-z0-9-]*\s*(?:;\s*q=([01](?:\.\d+)?))?\s*$/i;

/**
 * A client's `Accept-Language` as we pass it on: its first few languages and nothing else, spelt
 * one way, so that people who read the same share their cards. Empty when it names none.
 */
export function languagesOf(header = ''): string {
  const wanted = header.split(',').flatMap((entry) => {
    const [, language, variant = '', quality = '1'] = ENTRY.exec(entry) ?? [];
    const weight = Number(quality);
    return language && weight > 0 ? { language: language.toLowerCase(), variant, weight } : [];
  });
  const tags = wanted
    .sort((a, b) => b.weight - a.weight)
    .flatMap(({ language, variant }) => [language + variant, language]);
  return [...new Set(tags)]
    .slice(0, MAX_LANGUAGES)
    .map((tag, rank) => (rank === 0 ? tag : `${tag};q=0.${10 - rank}`))
    .join();
}
