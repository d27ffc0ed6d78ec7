/** A colour space by its ITU-T H.273 numbers, as HDR pictures name theirs. libvips ignores these. */
export interface CodedColour {
  primaries: number;
  transfer: number;
}

const TRANSFER = { pq: 16, hlg: 18 };
/** A sheet of white paper in an HDR picture, by ITU-R BT.2408. */
const WHITE_NITS = 203;
const HLG_DISPLAY = { nits: 1000, gamma: 1.2 };
/** Light up to this share of white is kept as it is; all that is brighter shares the rest. */
const KNEE = 0.8;
const LIGHT_STEPS = 16_383;

type Matrix = readonly [number, number, number, number, number, number, number, number, number];

const SAME_PRIMARIES: Matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const TO_SRGB: Record<number, Matrix> = {
  // BT.2020
  9: [1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187],
  // Display P3
  12: [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0982],
};

export const isHdr = ({ transfer }: CodedColour) =>
  transfer === TRANSFER.pq || transfer === TRANSFER.hlg;

export const isWideGamut = ({ primaries }: CodedColour) => primaries in TO_SRGB;

function colourAfter(marker: string, bytes: Buffer | undefined): CodedColour | null {
  const at = bytes?.indexOf(marker, 0, 'latin1') ?? -1;
  if (!bytes || at < 0) return null;
  const [primaries = 0, transfer = 0] = bytes.subarray(at + marker.length, at + marker.length + 2);
  return { primaries, transfer };
}

export const colourInProfile = (icc: Buffer | undefined) => colourAfter('cicp\0\0\0\0', icc);

export const colourInPng = (png: Buffer) =>
  colourAfter('\0\0\0\x04cICP', png.subarray(0, png.indexOf('IDAT')));

/** From a signal of 0 to 1. White is 1, except in HLG, which gives the scene's light. */
function toLight(signal: number, transfer: number): number {
  if (transfer === TRANSFER.pq) {
    const power = signal ** (1 / 78.84375);
    const ratio = Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
    return (10_000 / WHITE_NITS) * ratio ** (1 / 0.1593017578125);
  }
  if (transfer === TRANSFER.hlg)
    return signal <= 0.5
      ? signal ** 2 / 3
      : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return signal <= 0.04045 ? signal / 12.92 : ((signal + 0.055) / 1.055) ** 2.4;
}

const tabulate = (steps: number, curve: (input: number) => number) =>
  Float32Array.from({ length: steps + 1 }, (_, step) => curve(step / steps));

const lookUp = (table: Float32Array, light: number) =>
  table[Math.max(0, Math.min(LIGHT_STEPS, (light * LIGHT_STEPS + 0.5) | 0))] ?? 0;

export type PixelConverter = (source: Uint8Array | Uint16Array, target: Uint8Array) => void;

/** Converts RGB or RGBA samples of `bits` each to 8-bit sRGB, rolling off HDR's highlights. */
export function srgbConverter(colour: CodedColour, bits: number, channels: number): PixelConverter {
  const top = 2 ** bits - 1;
  const light = tabulate(top, (signal) => toLight(signal, colour.transfer));
  const srgb = tabulate(LIGHT_STEPS, (value) =>
    Math.round(255 * (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055)),
  );
  const { nits, gamma } = HLG_DISPLAY;
  const hlgGain =
    colour.transfer === TRANSFER.hlg &&
    tabulate(LIGHT_STEPS, (luminance) => (nits / WHITE_NITS) * luminance ** (gamma - 1));
  const knee = isHdr(colour) ? KNEE : Infinity;
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] = TO_SRGB[colour.primaries] ?? SAME_PRIMARIES;

  return (source, target) => {
    for (let at = 0; at < source.length; at += channels) {
      const r = light[source[at] ?? 0] ?? 0;
      const g = light[source[at + 1] ?? 0] ?? 0;
      const b = light[source[at + 2] ?? 0] ?? 0;
      const red = rr * r + rg * g + rb * b;
      const green = gr * r + gg * g + gb * b;
      const blue = br * r + bg * g + bb * b;
      let gain = hlgGain ? lookUp(hlgGain, 0.2126 * red + 0.7152 * green + 0.0722 * blue) : 1;
      // One factor for the three channels keeps a highlight's hue.
      const excess = gain * Math.max(red, green, blue) - knee;
      if (excess > 0)
        gain *= (knee + ((1 - knee) * excess) / (excess + 1 - knee)) / (knee + excess);
      target[at] = lookUp(srgb, gain * red);
      target[at + 1] = lookUp(srgb, gain * green);
      target[at + 2] = lookUp(srgb, gain * blue);
      if (channels === 4) target[at + 3] = Math.round((255 * (source[at + 3] ?? 0)) / top);
    }
  };
}
