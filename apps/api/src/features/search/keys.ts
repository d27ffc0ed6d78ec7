// Each key of the index begins with its chat and segment. So a look-up costs no more than one
// segment's matches, however common its word or prefix is elsewhere.
import {
  findableWords,
  searchedParts,
  type AttachmentKind,
  type Searchable,
  type Term,
} from '@pgc/shared';

export const SEGMENT_SIZE = 4096;
/** What one statement adds to the index, since a send may have to wait for it. */
const KEYS_PER_WRITE = 500;
const KEY_CHARACTERS = 24;
/** The index only proposes messages, so it need not be asked about every word of a long query. */
const KEYS_PER_QUERY = 6;

/** What a message has besides text. */
export type Holding = AttachmentKind | 'link';

interface Segment {
  conversationId: string;
  segment: number;
}

interface Place {
  conversationId: string;
  seq: number;
}

const segmentOf = ({ conversationId, seq }: Place): Segment => ({
  conversationId,
  segment: Math.floor(seq / SEGMENT_SIZE),
});

/**
 * A message with documents is spread over several entries, and has keys of its own kind. Chats whose
 * ids begin alike share keys, which costs only time.
 */
const prefixOf = ({ conversationId, segment }: Segment, isSpread: boolean) =>
  conversationId.slice(0, 4) + segment.toString(36) + (isSpread ? '+' : '.');

const tagOf = (holding: Holding) => `#${holding}`;

/** Text without spaces gives each character together with the next. */
function keysOfWord({ folded, unspaced }: Pick<Term, 'folded' | 'unspaced'>): string[] {
  if (!unspaced && folded.length <= KEY_CHARACTERS) return [folded];
  const characters = [...folded];
  return unspaced
    ? characters.map((character, at) => character + (characters[at + 1] ?? ''))
    : [characters.slice(0, KEY_CHARACTERS).join('')];
}

function keysOf(place: Place, isSpread: boolean, texts: string[], holdings: Holding[] = []) {
  const prefix = prefixOf(segmentOf(place), isSpread);
  const keys = [...texts.flatMap(findableWords).flatMap(keysOfWord), ...holdings.map(tagOf)];
  return [...new Set(keys)].map((key) => prefix + key);
}

export function keysOfMessage(place: Place, content: Searchable, holdings: Holding[]) {
  const texts = searchedParts(content).map(({ text }) => text);
  return keysOf(place, holdings.includes('document'), texts, holdings);
}

export const keysOfPassage = (place: Place, text: string) => keysOf(place, true, [text]);

/** The entries of as many of the first `items` as make one write. */
export function fillWrite<Item, Entry extends { keys: string[] }>(
  items: Item[],
  toEntry: (item: Item) => Entry,
): Entry[] {
  const entries: Entry[] = [];
  let room = KEYS_PER_WRITE;
  for (const item of items) {
    const entry = toEntry(item);
    entries.push(entry);
    room -= entry.keys.length;
    if (room <= 0) break;
  }
  return entries;
}

export interface WantedKey {
  key: string;
  isPrefix: boolean;
}

export function wantedKeys(terms: Term[], holding?: Holding): WantedKey[] {
  const all = terms.flatMap((term) => {
    const keys = keysOfWord(term);
    if (keys.length > 1) return keys.slice(0, -1).map((key) => ({ key, isPrefix: false }));
    return keys.map((key) => ({ key, isPrefix: term.isPrefix || term.unspaced }));
  });
  const longest = all
    .filter((one) => one === all.find(({ key }) => key === one.key))
    .sort((a, b) => b.key.length - a.key.length)
    .slice(0, KEYS_PER_QUERY);
  return holding ? [...longest, { key: tagOf(holding), isPrefix: false }] : longest;
}

/** A set of wanted keys is a number, with a bit for each. */
export const maskOfAll = (wanted: WantedKey[]) => 2 ** wanted.length - 1;

/** A `tsquery`. Folding leaves no quote or backslash in a key. */
export const queryFor = (segment: Segment, { key, isPrefix }: WantedKey, isSpread = false) =>
  `'${prefixOf(segment, isSpread)}${key}'${isPrefix ? ':*' : ''}`;

interface LookUp {
  /** Asked of the index. */
  query: string;
  /** Checked in the entries that it finds. */
  rest?: string;
  /** The wanted keys that those entries have. */
  mask: number;
}

/** One for the messages that are a single entry, and one a key for those that are spread. */
export function lookUpsIn(segment: Segment, wanted: WantedKey[], common?: WantedKey): LookUp[] {
  const query = wanted
    .filter((key) => key !== common)
    .map((key) => queryFor(segment, key))
    .join(' & ');
  const spread = wanted.map((key) => queryFor(segment, key, true));
  const mask = maskOfAll(wanted);
  if (wanted.length === 1) return [{ query: [query, ...spread].join(' | '), mask }];
  return [
    { query, rest: common && queryFor(segment, common), mask },
    ...spread.map((one, index) => ({ query: one, mask: 2 ** index })),
  ];
}
