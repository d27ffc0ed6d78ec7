import type { LinkPreview } from '../contract/links';
import type { Snippet } from '../contract/search';
import { findableWords, offsetBeforeFolding, wordsOf, type Word } from './words';

const SNIPPET_LENGTH = 140;
/** Little enough that a match is within a row's first line. */
const BEFORE_MATCH = 24;
/** About what two lines of a row show after that. */
const VISIBLE_LENGTH = 60;

export interface Term extends Pick<Word, 'folded' | 'unspaced'> {
  isPrefix: boolean;
}

/** A query is only ever words. The last may be unfinished. */
export const termsOf = (query: string): Term[] =>
  wordsOf(query).map(({ folded, unspaced }, index, all) => ({
    folded,
    unspaced,
    isPrefix: index === all.length - 1,
  }));

/** A message, or as much of one as a search is about. */
export interface Searchable {
  body?: string;
  files?: readonly { name: string; passages?: readonly string[] }[];
  links?: readonly Pick<LinkPreview, 'title' | 'domain'>[];
}

type Part = Omit<Snippet, 'highlights'>;

export function searchedParts({ body = '', files = [], links = [] }: Searchable): Part[] {
  const part = (source: Part['source'], text: string, name: string | null = null): Part => ({
    source,
    file_name: name,
    text,
  });
  return [
    part('text', body),
    ...files.map(({ name }) => part('file_name', name, name)),
    ...links.map(({ title, domain }) => part('link', title ? `${title} · ${domain}` : domain)),
    ...files.flatMap(({ name, passages = [] }) =>
      passages.map((passage) => part('file_text', passage, name)),
    ),
  ];
}

interface Match {
  term: Term;
  start: number;
  end: number;
}

function matchWord({ folded, written, start, unspaced }: Word, term: Term): Match | undefined {
  if (!unspaced || !term.unspaced) {
    const isSame = term.isPrefix ? folded.startsWith(term.folded) : folded === term.folded;
    return isSame ? { term, start, end: start + written.length } : undefined;
  }
  const at = folded.indexOf(term.folded);
  const place = (offset: number) =>
    start + (folded.length === written.length ? offset : offsetBeforeFolding(written, offset));
  return at < 0 ? undefined : { term, start: place(at), end: place(at + term.folded.length) };
}

function matchesIn(text: string, terms: Term[]): Match[] {
  const matches: Match[] = [];
  for (const word of findableWords(text)) {
    for (const term of terms) {
      const match = matchWord(word, term);
      if (match) matches.push(match);
    }
  }
  return matches.sort((a, b) => a.start - b.start);
}

const countTerms = (matches: Match[]) => new Set(matches.map(({ term }) => term)).size;

/** The first of those with the highest score, if that is above 0. */
function best<Item>(items: Item[], score: (item: Item, index: number) => number) {
  const scores = items.map(score);
  return items[scores.indexOf(scores.reduce((a, b) => Math.max(a, b), 1))];
}

/** Moves a cut back to a nearby space, and never leaves it inside a character. */
function cutNear(text: string, at: number): number {
  if (at <= 0 || at >= text.length) return at <= 0 ? 0 : text.length;
  const wordStart = text.lastIndexOf(' ', at) + 1;
  if (at - wordStart < BEFORE_MATCH / 2) return wordStart;
  return /[\udc00-\udfff]/.test(text.charAt(at)) ? at - 1 : at;
}

function toSnippet({ text, ...part }: Part, matches: Match[]): Snippet {
  const anchor = best(matches, ({ start }, index) =>
    countTerms(
      matches
        .slice(index, index + BEFORE_MATCH)
        .filter((one) => one.start < start + VISIBLE_LENGTH),
    ),
  );
  const from = cutNear(text, (anchor?.start ?? 0) - BEFORE_MATCH);
  const to = cutNear(text, from + SNIPPET_LENGTH);
  const opening = from > 0 ? '…' : '';
  const shift = opening.length - from;

  const highlights: Snippet['highlights'] = [];
  for (const match of matches.filter(({ start }) => start >= from && start < to)) {
    const [start, end] = [match.start + shift, Math.min(match.end, to) + shift];
    const last = highlights.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else highlights.push([start, end]);
  }
  const shown = opening + text.slice(from, to).trimEnd() + (to < text.length ? '…' : '');
  return { ...part, text: shown, highlights };
}

/** Snippets of the fewest parts that hold every term between them. Null if a term is in none. */
export function matchTerms(terms: Term[], searched: Searchable): Snippet[] | null {
  // Of a repeated word the first is kept, because only the last can be a mere prefix.
  const missing = new Set(
    terms.filter((term) => term === terms.find(({ folded }) => folded === term.folded)),
  );
  const parts = searchedParts(searched).map((part) => {
    const text = part.text.replace(/\s+/g, ' ').trim();
    return { part: { ...part, text }, matches: matchesIn(text, [...missing]) };
  });

  const chosen = new Set<(typeof parts)[number]>();
  do {
    const next = best(parts, ({ matches }) =>
      countTerms(matches.filter(({ term }) => missing.has(term))),
    );
    if (!next) return null;
    chosen.add(next);
    for (const { term } of next.matches) missing.delete(term);
  } while (missing.size > 0);
  return parts.filter((one) => chosen.has(one)).map((one) => toSnippet(one.part, one.matches));
}
