import type { PhotoSize } from './ports';

export function fitWithin({ width, height }: PhotoSize, edge: number): PhotoSize {
  const scale = Math.min(1, edge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
