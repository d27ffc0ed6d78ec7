import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toBlocks } from './text-blocks';

test('blocks are bounded, split no character, and add up to the text', () => {
  const texts = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '旅', '🎉'), size: 'medium' });
  fc.assert(
    fc.property(texts, fc.integer({ min: 2, max: 20 }), (text, length) => {
      const blocks = toBlocks(text, length);
      expect(blocks.join('')).toBe(text);
      expect(blocks.filter((block) => block.length > length || !block.isWellFormed())).toEqual([]);
    }),
    { seed: 1 },
  );
});
