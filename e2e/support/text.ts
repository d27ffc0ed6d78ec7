import type { Page } from 'playwright-core';

/** Gives control of the font size in Chromium's own settings, which starts at 16. */
export async function browserFont(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  return (standard: number) => session.send('Page.setFontSizes', { fontSizes: { standard } });
}

/** Words that are cut off, split or drawn over others, titles too short to read, and small fields. */
export const textFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const front = document.querySelector('[role=dialog]') ?? document.getElementById('root');
    const isShown = (element: Element) =>
      element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    const fontSizeOf = (element: Element) => parseFloat(getComputedStyle(element).fontSize);
    const faults = new Set<string>();

    /** A box for each line, without the empty space that a font keeps above and below. */
    function linesOf(node: Text, start = 0, end = node.length) {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return [...range.getClientRects()]
        .filter(({ width }) => width > 1)
        .map(({ left, right, top, bottom, height }) => ({
          left,
          right,
          top: top + height / 5,
          bottom: bottom - height / 5,
        }));
    }
    const across = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const down = (a, b) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

    /** What the box scrolls in, unless something nearer hides part of it. */
    function placeOf(box, element: Element) {
      for (let frame = element; frame; frame = frame.parentElement) {
        const { overflow, textOverflow } = getComputedStyle(frame);
        if (/auto|scroll/.test(overflow)) return { scroller: frame };
        if (overflow === 'visible') continue;
        const edges = frame.getBoundingClientRect();
        if (across(box, edges) < across(box, box) - 1 || down(box, edges) < down(box, box) - 1)
          return { hiddenBy: textOverflow };
      }
      return { scroller: null };
    }

    const drawn = [];
    const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const element = node.parentElement;
      // A document has a layout of its own, and a pager's other pages wait out of sight.
      if (!isShown(element) || element.closest('[role=document], [inert]')) continue;
      for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
        const lines = linesOf(node, index, index + word.length);
        // A line that ends in an ellipsis is reported twice.
        const isSplit = lines.some(({ top }) => top > lines[0].bottom);
        if (isSplit && /^[a-z]{2,13}\W?$/i.test(word)) faults.add(`"${word}" is split`);
        for (const box of lines) {
          const { scroller, hiddenBy } = placeOf(box, element);
          if (hiddenBy === 'clip') faults.add(`"${word}" is cut off`);
          if (hiddenBy) continue;
          const under = drawn.find(
            (other) =>
              other.node !== node &&
              other.scroller === scroller &&
              Math.min(across(box, other.box), down(box, other.box)) > 2,
          );
          if (under) faults.add(`"${word}" overlaps "${under.word}"`);
          drawn.push({ node, word, box, scroller });
        }
      }
    }

    for (const title of [...front.querySelectorAll('[role=heading]')].filter(isShown)) {
      const { clientWidth, clientHeight, scrollWidth, scrollHeight } = title;
      const lineHeight = parseFloat(getComputedStyle(title).lineHeight);
      const isCut = scrollWidth > clientWidth + 1 || scrollHeight > clientHeight + lineHeight / 2;
      const ems = (Math.round(clientHeight / lineHeight) * clientWidth) / fontSizeOf(title);
      if (isCut && ems < 5) faults.add(`too little is left of the title "${title.textContent}"`);
    }

    for (const input of [...front.querySelectorAll('input, textarea')].filter(isShown)) {
      if (fontSizeOf(input) < 16) faults.add(`iOS would zoom into "${input.ariaLabel}"`);
      if (input.matches(':placeholder-shown') && input.scrollHeight > input.clientHeight + 1)
        faults.add(`the placeholder of "${input.ariaLabel}" is cut off`);
    }
    return [...faults];
  });
