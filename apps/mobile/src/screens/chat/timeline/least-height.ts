import { chat } from '../../../theme/metrics';
import { type } from '../../../theme/typography';
import { isStored, type ChatRow } from './rows';

/** Narrower than the average letter of any script, as a share of the font size. */
const LETTER_WIDTH = 0.45;

/** A low guess, from which the list knows how many rows are enough to fill a screen. */
export function leastHeightOf({ item, startsRun }: ChatRow, listWidth: number): number {
  const textWidth = item.body.length * type.body.fontSize * LETTER_WIDTH;
  const furtherLines = Math.floor(textWidth / (listWidth * chat.bubbleShare));
  const hasFiles = (isStored(item) ? item.attachments : item.files).length > 0;
  return (
    chat.rowMinHeight * (hasFiles ? 1.5 : 1) +
    (furtherLines + Number(startsRun) / 2) * type.body.lineHeight
  );
}
