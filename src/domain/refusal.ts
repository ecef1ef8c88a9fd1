import * as v from 'valibot';

/** A rule said no. The message is written for the person, and `field` names the input at fault. */
export class Refusal extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
  }
}

/** Holds a write to the same schema as its form. */
export function parseOrRefuse<Schema extends v.GenericSchema>(schema: Schema, input: unknown) {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new Refusal(issue.message, v.getDotPath(issue) ?? undefined);
}
