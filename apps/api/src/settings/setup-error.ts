/** A fault that whoever runs the server can put right. It is printed without a stack trace. */
export class SetupError extends Error {
  constructor(summary: string, faults: readonly string[] = []) {
    super([summary, ...faults.map((fault) => `  - ${fault}`)].join('\n'));
  }
}
