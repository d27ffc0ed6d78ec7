/** A fault that whoever runs the server can put right. It is printed without a stack trace. */
export class SetupError extends Error {
  constructor(summary: string, faults: readonly string[] = []) {
    super([summary, ...faults.map((fault) => `  - ${fault}`)].join('\n'));
  }
}

/** For `.catch` at start: names the setting behind a failure, and never its value. */
export function failSetup(setting: string) {
  return (error: NodeJS.ErrnoException): never => {
    throw new SetupError(`Could not use ${setting}: ${error.message || error.code}`);
  };
}
