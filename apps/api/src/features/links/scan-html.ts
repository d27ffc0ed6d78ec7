import { setImmediate as nextTurn } from 'node:timers/promises';
import { Parser } from 'htmlparser2';

/** A page is parsed in slices, so that messages flow between them. */
export const SLICE = 65_536;
const MAX_DEPTH = 100;
const HIDING = new Set(['title', 'svg', 'script', 'style', 'noscript']);

/** Nests only the elements that hide what they hold, since the cost of a tag grows with its depth. */
class FlatParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return !HIDING.has(name);
  }
}

/** `within` names the hiding elements that are open, outermost first. */
interface Reader {
  onTag: (name: string, attributes: Record<string, string>, within: string[]) => void;
  onText: (text: string, within: string[]) => void;
  onClose?: (name: string) => void;
  hasEnough: () => boolean;
}

export async function scanHtml(html: string, { onTag, onText, onClose, hasEnough }: Reader) {
  const open: string[] = [];
  const parser = new FlatParser({
    onopentag(name, attributes) {
      onTag(name, attributes, open);
      if (open.push(name) > MAX_DEPTH) parser.pause();
    },
    ontext: (text) => onText(text, open),
    onclosetag(name) {
      open.pop();
      onClose?.(name);
    },
  });
  for (let at = 0; at < html.length && !hasEnough(); at += SLICE) {
    parser.write(html.slice(at, at + SLICE));
    await nextTurn();
  }
}
