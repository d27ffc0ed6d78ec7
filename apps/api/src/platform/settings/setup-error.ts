/** A fault that whoever runs the server can put right. It is printed without a stack trace. */
export class SetupError extends Error {
  constructor(summary: string, faults: readonly string[] = []) {
    super([summary, ...faults.map((fault) => `  - ${fault}`)].join('\n'));
  }
}

/** Node gives no message, only a code, when every address of a host has failed. */
export function reasonOf(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || 'no reason was given';
}

/** For `.catch` at start: names the setting behind a failure, and never its value. */
export function failSetup(setting: string) {
  return (error: unknown): never => {
    throw error instanceof SetupError
      ? error
      : new SetupError(`Could not use ${setting}: ${reasonOf(error)}`);
  };
}
