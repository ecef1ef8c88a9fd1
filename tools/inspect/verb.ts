import type { ContentDb } from '../../src/data/content-db';

/** Each file in `verbs/` exports one as `verb`, and gives it its name. */
export interface InspectVerb {
  /** The verb and its arguments, such as "passage CITATION...". */
  usage: string;
  /** Opening may rebuild `content.db`, so the arguments are checked first. */
  run(args: string[], open: () => Promise<ContentDb>): AsyncIterable<object>;
}

/** The arguments were wrong. The message is printed with the verb's usage. */
export class UsageError extends Error {}
