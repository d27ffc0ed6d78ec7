/** The little that the flows need from a browser. */
export interface Driver {
  /** Whether Cache Storage outlasts a page, which it does not in WebKit's private windows. */
  keepsCaches: boolean;
  goto(url: string): Promise<unknown>;
  /** Runs in the page, so `script` can use only its arguments. */
  run<Result>(script: (...args) => Result, ...args: unknown[]): Promise<Awaited<Result>>;
  click(x: number, y: number): Promise<unknown>;
  type(text: string): Promise<unknown>;
  /** Gives files to the page's file input. */
  chooseFiles(paths: string[]): Promise<unknown>;
  /** What the page streams to a download once `start` has run. */
  download(start: () => Promise<unknown>): Promise<Uint8Array>;
  /** WebKitWebDriver's own often never answers. */
  screenshot?(): Promise<Uint8Array>;
  stop(): Promise<unknown>;
}

export const PHONE = { width: 390, height: 844 };
export const FILE_INPUT = 'input[type=file]';
