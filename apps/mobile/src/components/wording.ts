export const countOf = (count: number, noun: string, plural = `${noun}s`) =>
  `${count.toLocaleString()} ${count === 1 ? noun : plural}`;

const rightToLeft = /[\u0590-\u08FF\u200F\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** As in Unicode's bidirectional algorithm, the first letter or direction mark decides. */
export const directionOf = (text: string) =>
  rightToLeft.test(/[\p{L}\u200E\u200F]/u.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr';

/** Keeps a right-to-left name from reordering the sentence that it is put in. */
export const isolate = (name: string) =>
  rightToLeft.test(name) ? `\u200E\u2068${name}\u2069` : name;
