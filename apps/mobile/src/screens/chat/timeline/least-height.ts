import type { Theme } from '../../../theme';
import { FOLD } from '../message/body-shape';
import { isStored, type ChatRow } from './rows';

/** Narrower than the average letter of any script, as a share of the font size. */
const LETTER_WIDTH = 0.45;
/** A link is drawn shortened, so only the start of a long word counts. */
const LONG_WORD = /(\S{20})\S+/g;

/** A low guess, from which the list knows how many rows are enough to fill a screen. */
export function leastHeightOf({ item, startsRun }: ChatRow, listWidth: number, theme: Theme) {
  const { chat, space, type } = theme;
  const lettersPerLine = (listWidth * chat.bubbleShare) / (type.body.fontSize * LETTER_WIDTH);
  const lines = item.body
    .slice(0, FOLD.characters)
    .replace(LONG_WORD, '$1')
    .split('\n', FOLD.lines)
    .reduce((sum, { length }) => sum + Math.ceil(length / lettersPerLine), 0);
  const hasFiles = (isStored(item) ? item.attachments : item.files).length > 0;
  return (
    chat.rowPadding +
    Math.max(lines, 1) * type.body.lineHeight +
    (hasFiles ? chat.fileMinHeight : 0) +
    (startsRun ? space.xs : 0)
  );
}
