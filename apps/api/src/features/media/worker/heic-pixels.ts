import { isHdr, isWideGamut, srgbConverter, type CodedColour, type PixelConverter } from './colour';
import type { HeifImage, Sides, Tile, Transformation } from './libheif';
import { fromPixels, toPixels, type Pixels, type Size } from './pixels';
import { toRgbRow } from './ycbcr';

const BAND_ROWS = 256;

/** The part of the stored picture that is shown, and how to set it upright: mirror, then turn. */
export interface Layout extends Size {
  left: number;
  top: number;
  mirrored: boolean;
  clockwiseDegrees: number;
}

export function layoutOf(stored: Size, transformations: Transformation[]): Layout {
  const cut: Sides = [0, 0, 0, 0];
  // Which stored side is now at the left, top, right and bottom.
  let sides: Sides = [0, 1, 2, 3];
  for (const step of transformations) {
    const [left, top, right, bottom] = sides;
    if (step.type === 'mirror')
      sides = step.leftToRight ? [right, top, left, bottom] : [left, bottom, right, top];
    else if (step.type === 'turn') sides.push(...sides.splice(0, step.quarters));
    else sides.forEach((side, at) => (cut[side] = (cut[side] ?? 0) + (step.borders[at] ?? 0)));
  }
  const mirrored = (sides[0] + 1) % 4 !== sides[1];
  return {
    left: cut[0],
    top: cut[1],
    width: stored.width - cut[0] - cut[2],
    height: stored.height - cut[1] - cut[3],
    mirrored,
    clockwiseDegrees: 90 * (mirrored ? sides[0] + 2 : 4 - sides[0]),
  };
}

/** The colour space to convert a tile from. Null leaves its values as they are. */
type ColourChoice = (tile: Tile) => CodedColour | null;

/** Yields the rows of `area` as 8-bit samples, with one row of tiles decoded at a time. */
function* readRows(image: HeifImage, area: Layout, colourOf: ColourChoice) {
  const { channels, tileSize, size } = image;
  const columns = Math.ceil(size.width / tileSize.width);
  const line = new Uint8Array(columns * tileSize.width * channels);
  const samples = new Uint16Array(tileSize.width * channels);
  let convert: PixelConverter | undefined;
  let tiles: Tile[] = [];

  for (let y = area.top; y < area.top + area.height; y++) {
    const yInTile = y % tileSize.height;
    if (y === area.top || yInTile === 0) {
      for (const tile of tiles) tile.release();
      tiles = Array.from({ length: columns }, (_, column) =>
        image.decodeTile(column, Math.floor(y / tileSize.height)),
      );
    }
    for (const [column, tile] of tiles.entries()) {
      if (yInTile >= tile.luma.height) throw new Error('A tile is smaller than its place');
      const target = line.subarray(column * samples.length);
      const colour = colourOf(tile);
      if (colour && (isHdr(colour) || isWideGamut(colour))) {
        convert ??= srgbConverter(colour, tile.luma.bits, channels);
        toRgbRow(tile, yInTile, samples, tile.luma.bits);
        convert(samples, target);
      } else {
        toRgbRow(tile, yInTile, samples, 8);
        target.set(samples);
      }
    }
    yield line.subarray(area.left * channels, (area.left + area.width) * channels);
  }
}

/**
 * The shown part at its full height but only `width` across. Narrowing it band by band leaves no
 * seams, and means that a photo cut into tiles, as phones' are, is never in memory whole.
 */
export async function decodeNarrowed(
  image: HeifImage,
  area: Layout,
  width: number,
  colourOf: ColourChoice,
): Promise<Pixels> {
  const { channels } = image;
  const data = new Uint8Array(width * area.height * channels);
  const band = new Uint8Array(area.width * BAND_ROWS * channels);
  let [done, height] = [0, 0];

  for (const row of readRows(image, area, colourOf)) {
    band.set(row, height++ * row.length);
    if (height < BAND_ROWS && done + height < area.height) continue;
    const info = { width: area.width, height, channels };
    const wide = fromPixels({ data: band.subarray(0, height * row.length), info });
    const narrow = await toPixels(wide.resize(width, height, { fit: 'fill' }));
    data.set(narrow.data, done * width * channels);
    [done, height] = [done + height, 0];
  }
  return { data, info: { width, height: area.height, channels } };
}
