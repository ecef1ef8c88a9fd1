/** A fault in what the tools were given, not in the tools. It is printed without a stack. */
export class ContentError extends Error {}

export function exitWith(error: unknown): void {
  console.error(error instanceof ContentError ? error.message : error);
  process.exitCode = 1;
}
