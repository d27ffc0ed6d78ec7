const FINAL_TEXT_FRAME = 0x81;
const TWO_BYTE_LENGTH = 126;
const EIGHT_BYTE_LENGTH = 127;

const headerSize = (length: number) => (length < TWO_BYTE_LENGTH ? 2 : length <= 0xffff ? 4 : 10);

/**
 * Texts as consecutive WebSocket frames (RFC 6455, section 5.2). `ws` would encode each text again
 * for each socket; these bytes go to all of them, in one write each.
 */
export function encodeFrames(texts: readonly string[]): Buffer {
  const sized = texts.map((text) => ({ text, length: Buffer.byteLength(text) }));
  const bytes = Buffer.allocUnsafe(
    sized.reduce((total, { length }) => total + headerSize(length) + length, 0),
  );
  let at = 0;
  for (const { text, length } of sized) {
    at = bytes.writeUInt8(FINAL_TEXT_FRAME, at);
    if (length < TWO_BYTE_LENGTH) at = bytes.writeUInt8(length, at);
    else if (length <= 0xffff)
      at = bytes.writeUInt16BE(length, bytes.writeUInt8(TWO_BYTE_LENGTH, at));
    else at = bytes.writeBigUInt64BE(BigInt(length), bytes.writeUInt8(EIGHT_BYTE_LENGTH, at));
    at += bytes.write(text, at);
  }
  return bytes;
}
