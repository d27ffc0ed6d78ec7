import { endingOf, hasKnownEnding } from './hosts';

const setOf = (words: string) => new Set(words.split(/\s+/));

// Each of these is a domain ending, and more often something else.
const FILE_OR_TIME = setOf('am cab dot java map md mov pm ps pub py rs sh so zip');
const LAST_WORDS = setOf('baby boo cool dad here lol love mom now today wow you');
const FIRST_WORDS =
  setOf(`as at be best bet book buy by call click day deal do drive eat fast final fly
  free fun got help hot how im in is it like live man me meet my new next no one open play read
  rest run safe save show talk to top us watch win work works`);

const PATH_FOLLOWS = /^(?::\d+)?\//;
const WORD_FOLLOWS = /^(?:['’]|,? )[\p{L}\p{N}]/u;
const MAILBOX_FOLLOWS = /^[\w.%+'-]*@/;

/** Tells a domain written with no scheme from a file name, an email address or a missing space. */
export function isBareDomain(name: string, before: string, after: string): boolean {
  if (/[@/\\]$/.test(before) || MAILBOX_FOLLOWS.test(after)) return false;
  const [first = '', ...others] = name.toLowerCase().split('.');
  if (first === 'www') return others.length > 1;
  if (!hasKnownEnding(name)) return false;
  if (PATH_FOLLOWS.test(after)) return true;

  const ending = endingOf(name).toLowerCase();
  const startsSentence = /^\p{Lu}\p{Ll}/u.test(endingOf(name));
  if (startsSentence || FILE_OR_TIME.has(ending)) return false;
  if (others.length > 1) return true;
  const isListItem = /^\d\d?$/.test(first);
  const isWord = LAST_WORDS.has(ending) || (FIRST_WORDS.has(ending) && WORD_FOLLOWS.test(after));
  return !isListItem && !isWord;
}
