function isUtf8(bytes: Uint8Array): boolean {
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return false;
  }
}

/**
 * The type under which a browser shows a text file rightly. It honours a byte order mark and
 * recognises older code pages by itself, but has to be told of unmarked UTF-8 and UTF-16.
 */
export function plainTextType(bytes: Uint8Array): string {
  // Only UTF-16 holds zero bytes: the high half of spaces, digits and line ends.
  let oddZerosLead = 0;
  for (const [index, byte] of bytes.subarray(0, 4096).entries()) {
    if (byte === 0) oddZerosLead += index % 2 ? 1 : -1;
  }
  if (oddZerosLead !== 0) return `text/plain;charset=utf-16${oddZerosLead > 0 ? 'le' : 'be'}`;
  return isUtf8(bytes) ? 'text/plain;charset=utf-8' : 'text/plain';
}
