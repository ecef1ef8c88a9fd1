import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { LECTIONARY_MASSES, type LectionaryRow } from '../../../src/domain/liturgy/lectionary';
import { ContentError } from '../content-error';

const LineSchema = v.strictTuple([
  v.pipe(v.string(), v.regex(/^\w+$/)),
  v.picklist(['A', 'B', 'C', 'I', 'II', '*']),
  v.picklist(LECTIONARY_MASSES),
  v.pipe(v.string(), v.regex(/^(procession|first|psalm|second|gospel|(reading|psalm)[1-8])$/)),
  v.pipe(v.string(), v.digits(), v.transform(Number)),
  v.pipe(v.string(), v.nonEmpty()),
]);

export function readLectionaryFile(path: string): LectionaryRow[] {
  const [, ...lines] = readFileSync(path, 'utf8').trimEnd().split(/\r?\n/);
  return lines.map((line, index) => {
    const result = v.safeParse(LineSchema, line.split('\t'));
    if (!result.success)
      throw new ContentError(`${path}, line ${index + 2}: ${result.issues[0].message}`);
    const [celebrationId, cycle, mass, slot, option, citation] = result.output;
    return { celebrationId, cycle, mass, slot, option, citation };
  });
}
