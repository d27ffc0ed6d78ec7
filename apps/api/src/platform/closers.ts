/** Closes parts in the reverse of the order in which they were opened. */
export class Closers {
  private readonly steps: (() => unknown)[] = [];

  add(close: () => unknown): void {
    this.steps.push(close);
  }

  use<Part extends { close(): unknown }>(part: Part): Part {
    this.add(() => part.close());
    return part;
  }

  async close(): Promise<void> {
    for (const step of this.steps.splice(0).reverse()) await step();
  }
}

export function withClosers<Result>(work: (closers: Closers) => Promise<Result>): Promise<Result> {
  const closers = new Closers();
  return work(closers).finally(() => closers.close());
}
