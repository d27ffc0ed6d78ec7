import { describe, expect, test } from 'vitest';
import { palettes, personColor, personColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const textOnGround = [
  ...['text', 'muted', 'accentText', 'danger', ...personColors].flatMap((ink) =>
    ['page', 'raised', 'pressed'].map((ground) => [ink, ground]),
  ),
  ...['pdf', 'docx', 'xlsx', 'pptx', 'txt'].map((type) => ['paper', type]),
  ['onPaper', 'paper'],
  ['onAccent', 'accent'],
  ['onAccent', 'accentPressed'],
];

test('people are spread over all of their colours', () => {
  const ids = [...'0123456789abcdef'].map((last) => `6f1c2a9e-3b7d-4c58-9a10-52e8d4b7c3f${last}`);
  expect(new Set(ids.map(personColor))).toEqual(new Set(personColors));
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, colors) => {
  test.each(textOnGround)('%s on %s reaches 4.5:1', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['page', 'raised'])('the edge of a control on %s reaches 3:1', (ground) => {
    expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(3);
  });
});
