import { analyse } from 'chardet';

const SAMPLE_BYTES = 64 * 1024;

function* likelyEncodings(bytes: Uint8Array) {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) yield 'utf-16le';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) yield 'utf-16be';
  // Unmarked UTF-16 shows in its zero bytes: the high half of spaces, digits and line ends.
  const start = bytes.subarray(0, SAMPLE_BYTES);
  const oddZerosLead = start.reduce(
    (lead, byte, at) => (byte ? lead : lead + (at % 2 ? 1 : -1)),
    0,
  );
  if (Math.abs(oddZerosLead) > 1 + start.length / 50)
    yield oddZerosLead > 0 ? 'utf-16le' : 'utf-16be';
  yield 'utf-8';
  const beyondAscii = bytes.findIndex((byte) => byte > 0x7f);
  const from = Math.max(0, beyondAscii - SAMPLE_BYTES / 2);
  for (const { name } of analyse(bytes.subarray(from, from + SAMPLE_BYTES))) yield name;
}

/** Reads a text file in the likeliest encoding that the browser knows and that fits its bytes. */
export function decodeText(bytes: Uint8Array): string {
  for (const encoding of likelyEncodings(bytes)) {
    try {
      return new TextDecoder(encoding, { fatal: encoding === 'utf-8' }).decode(bytes);
    } catch {
      continue;
    }
  }
  return new TextDecoder('windows-1252').decode(bytes);
}
