const BLOCK_LENGTH = 4000;

/** Cuts a text into blocks that a list can draw one by one: after a line, or else a word. */
export function toBlocks(text: string, length = BLOCK_LENGTH): string[] {
  const blocks = [];
  for (let start = 0; start < text.length;) {
    let block = text.slice(start, start + length);
    if (start + length < text.length) {
      const whole = /[\ud800-\udbff]$/.test(block) ? length - 1 : length;
      block = block.slice(0, block.lastIndexOf('\n') + 1 || block.lastIndexOf(' ') + 1 || whole);
    }
    blocks.push(block);
    start += block.length;
  }
  return blocks;
}
