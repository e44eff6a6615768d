/** The findings of one check. Any error fails it. */
export class Report {
  readonly errors: string[] = [];
  readonly notes: string[] = [];

  addError(message: string): void {
    this.errors.push(message);
  }

  addNote(message: string): void {
    this.notes.push(message);
  }

  /** Adds the error `message` unless `condition` is truthy. */
  expect(condition: unknown, message: string): void {
    if (!condition) {
      this.addError(message);
    }
  }
}
