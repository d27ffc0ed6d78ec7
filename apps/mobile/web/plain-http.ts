// Browsers withhold these features from a page on plain HTTP, which is how `npm run dev:phone`
// serves a local network. The app works there with stand-ins, though not offline.

function randomUUID(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) => {
    const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
    return (place === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}

const lastInLine = new Map<string, Promise<unknown>>();

/** Takes turns within this tab only. Two tabs may both send a message, which is still stored once. */
function request(name: string, _options: LockOptions, work: () => unknown): Promise<unknown> {
  const turn = (lastInLine.get(name) ?? Promise.resolve()).then(work, work);
  lastInLine.set(name, turn);
  return turn;
}

function writeText(text: string): Promise<void> {
  const field = Object.assign(document.createElement('textarea'), { value: text, readOnly: true });
  // Beside the focused element, since an open dialog would take the focus back from anywhere else.
  (document.activeElement ?? document.body).after(field);
  field.select();
  const wasCopied = document.execCommand('copy');
  field.remove();
  return wasCopied ? Promise.resolve() : Promise.reject(new Error('The browser refused to copy'));
}

if (!isSecureContext) {
  Object.assign(crypto, { randomUUID });
  Object.assign(navigator, {
    locks: { request },
    clipboard: { writeText },
    storage: { persist: () => Promise.resolve(false), estimate: () => Promise.resolve({}) },
  });
}

export {};
