// libheif's JavaScript wrapper decodes only whole 8-bit pictures, so this calls its C API. Structures
// are read as 32-bit words, in the order of the library's public headers.
import type { MainModule } from 'libheif-js/libheif-wasm/libheif';
import type { CodedColour } from './colour';
import type { Size } from './pixels';
import { LUMA_WEIGHTS, type Plane, type YCbCrPicture } from './ycbcr';

type Library = Omit<MainModule, 'HEAPU8' | 'HEAPU32'> & {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
};

const AS_STORED = 99;
const YCBCR = 0;
const CHROMA_420 = 1;
const CHANNEL = { luma: 0, blue: 1, red: 2, alpha: 6 };
const UNSPECIFIED_MATRIX = 2;
/** Byte offsets of flags in `heif_decoding_options`, which only ever grows at its end. */
const OPTION = { ignoreTransformations: 1, correctKnownFaults: 68, keepColourSpace: 69 };
const MIRROR_LEFT_TO_RIGHT = 1;
const RESULT_WORDS = 64;

/** Left, top, right and bottom. */
export type Sides = [number, number, number, number];

export type Transformation =
  | { type: 'crop'; borders: Sides }
  | { type: 'turn'; quarters: number }
  | { type: 'mirror'; leftToRight: boolean };

export interface Tile extends YCbCrPicture {
  /** What the video stream itself says, where the file around it is silent. */
  colour: CodedColour | null;
  release: () => void;
}

/** While one copy of the library lives, V8 gives new copies the code that it has compiled. */
const idleCopies: Library[] = [];

/** A file's primary image. Each has its own copy of the library, whose memory goes with it. */
export class HeifImage {
  readonly channels: 3 | 4;
  /** As stored, before any transformation. */
  readonly size: Size;
  readonly tileSize: Size;
  private readonly error: number;
  private readonly result: number;
  private readonly context: number;
  private readonly handle: number;
  private readonly options: number;
  private asStored = true;

  static async open(bytes: Uint8Array): Promise<HeifImage> {
    const { default: load } = await import('libheif-js/libheif-wasm/libheif-bundle.js');
    if (idleCopies.length === 0) idleCopies.push(load());
    return new HeifImage(load(), bytes);
  }

  private constructor(
    private readonly heif: Library,
    bytes: Uint8Array,
  ) {
    const error = (this.error = heif._malloc(12));
    const result = (this.result = heif._malloc(4 * RESULT_WORDS));
    const content = heif._malloc(bytes.length);
    heif.HEAPU8.set(bytes, content);
    this.context = heif._heif_context_alloc();
    heif._heif_context_read_from_memory_without_copy(error, this.context, content, bytes.length, 0);
    this.checkedResult();
    heif._heif_context_get_primary_image_handle(error, this.context, result);
    this.handle = this.checkedResult();
    this.channels = heif._heif_image_handle_has_alpha_channel(this.handle) ? 4 : 3;

    heif._heif_image_handle_get_image_tiling(error, this.handle, 0, result);
    this.checkedResult();
    const isGrid = this.word(1) * this.word(2) > 1;
    this.size = {
      width: heif._heif_image_handle_get_ispe_width(this.handle),
      height: heif._heif_image_handle_get_ispe_height(this.handle),
    };
    // Transparency is a picture of its own, which need not be cut into the same tiles.
    const byTiles = isGrid && this.channels === 3;
    this.tileSize = byTiles ? { width: this.word(3), height: this.word(4) } : this.size;

    this.options = heif._heif_decoding_options_alloc();
    heif.HEAPU8[this.options + OPTION.ignoreTransformations] = 1;
    heif.HEAPU8[this.options + OPTION.correctKnownFaults] = 1;
  }

  /** Null when the file names no colour space by its numbers. */
  codedColour(): CodedColour | null {
    this.heif._heif_image_handle_get_nclx_color_profile(this.error, this.handle, this.result);
    return this.colourResult();
  }

  /** What makes the stored picture into the one that is shown, in order. */
  transformations(): Transformation[] {
    const { heif, context, result } = this;
    const item = heif._heif_image_handle_get_item_id(this.handle);
    const count = heif._heif_item_get_transformation_properties(
      context,
      item,
      result,
      RESULT_WORDS,
    );
    let { width, height } = this.size;

    return Array.from({ length: count }, (_, index) => this.word(index)).map((property) => {
      const at = [context, item, property] as const;
      const type = Buffer.from(heif._heif_item_get_property_type(...at).toString(16), 'hex');
      if (type.toString() === 'irot') {
        const quarters = heif._heif_item_get_property_transform_rotation_ccw(...at) / 90;
        if (quarters % 2) [width, height] = [height, width];
        return { type: 'turn', quarters };
      }
      if (type.toString() === 'imir') {
        const direction = heif._heif_item_get_property_transform_mirror(...at);
        return { type: 'mirror', leftToRight: direction === MIRROR_LEFT_TO_RIGHT };
      }
      const into = [result, result + 4, result + 8, result + 12] as const;
      heif._heif_item_get_property_transform_crop_borders(...at, width, height, ...into);
      return { type: 'crop', borders: [this.word(0), this.word(1), this.word(2), this.word(3)] };
    });
  }

  /** The planes come as they are stored: libheif's own conversion doubles the time and memory. */
  decodeTile(column: number, row: number): Tile {
    const { heif, handle, options, asStored } = this;
    heif.HEAPU8[options + OPTION.keepColourSpace] = Number(asStored);
    const [space, chroma] = asStored ? [AS_STORED, AS_STORED] : [YCBCR, CHROMA_420];
    const request = [this.error, handle, this.result, space, chroma, options] as const;
    if (this.tileSize === this.size) heif._heif_decode_image(...request);
    else heif._heif_image_handle_decode_image_tile(...request, column, row);
    const image = this.checkedResult();
    const release = () => heif._heif_image_release(image);

    heif._heif_image_get_nclx_color_profile(this.error, image, this.result);
    const colour = this.colourResult();
    const weights = LUMA_WEIGHTS[colour?.matrix ?? UNSPECIFIED_MATRIX];
    if (!weights || !heif._heif_image_has_channel(image, CHANNEL.blue)) {
      // Grey, RGB and rare matrices are left to libheif after all.
      if (!asStored) throw new Error('The picture cannot be given as YCbCr');
      release();
      this.asStored = false;
      return this.decodeTile(column, row);
    }
    return {
      luma: this.plane(image, CHANNEL.luma),
      blue: this.plane(image, CHANNEL.blue),
      red: this.plane(image, CHANNEL.red),
      alpha: this.channels === 4 ? this.plane(image, CHANNEL.alpha) : null,
      isFullRange: colour?.isFullRange ?? true,
      weights,
      colour,
      release,
    };
  }

  private plane(image: number, channel: number): Plane {
    const { heif } = this;
    const start = heif._heif_image_get_plane_readonly2(image, channel, this.result);
    const stride = this.word(0);
    const width = heif._heif_image_get_width(image, channel);
    const bits = heif._heif_image_get_bits_per_pixel_range(image, channel);
    const Samples = bits > 8 ? Uint16Array : Uint8Array;
    return {
      width,
      height: heif._heif_image_get_height(image, channel),
      bits,
      row: (y) => new Samples(heif.HEAPU8.buffer as ArrayBuffer, start + y * stride, width),
    };
  }

  private colourResult() {
    if (this.word(0, this.error) !== 0) return null;
    const field = (index: number) => this.word(index, this.word(0));
    const isFullRange = (field(4) & 0xff) !== 0;
    return { primaries: field(1), transfer: field(2), matrix: field(3), isFullRange };
  }

  private word(index: number, address = this.result): number {
    return this.heif.HEAPU32[address / 4 + index] ?? 0;
  }

  private checkedResult(): number {
    const [code, subcode] = [this.word(0, this.error), this.word(1, this.error)];
    if (code !== 0) throw new Error(`libheif error ${code}.${subcode}`);
    return this.word(0);
  }
}
