import punycode from 'punycode.js';

/** One spelling for each address. One copied from a contact card comes with invisible marks. */
export function standardEmail(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase()
    .replace(/@([^@]{1,253})$/, (_, domain: string) => `@${punycode.toASCII(domain)}`);
}
