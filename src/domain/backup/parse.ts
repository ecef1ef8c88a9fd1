import * as v from 'valibot';

import { formatCount } from '../plural';
import { Refusal } from '../refusal';
import { day, instant } from './fields';
import { checksumOf, FORMAT, VERSION, type Backup } from './format';
import { findFlaw, type Flaw } from './relations';
import { ROW_SCHEMAS, TABLE_NAMES, type Tables } from './rows';

const NOT_A_BACKUP = 'This file is not a backup made by this app.';
const NOT_ALLOWED = 'is not allowed';
const END_OF_TABLES = /\][\s,]*\}/;

const HeaderSchema = v.object({ format: v.literal(FORMAT), version: v.optional(v.unknown()) });

const BackupSchema = v.object({
  version: v.literal(VERSION),
  exportedAt: instant,
  day,
  checksum: v.optional(v.unknown()),
  tables: v.object(
    Object.fromEntries(TABLE_NAMES.map((table) => [table, v.array(ROW_SCHEMAS[table])])),
  ),
});

function decode(bytes: ArrayBuffer): string {
  try {
    // `stream` lets a file that was cut within a character be reported as cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new Refusal(
      'A backup is UTF-8 text, and this file is not. If it was saved from an editor, save it again as UTF-8.',
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (text.trim() === '') throw new Refusal('The file is empty.');
    if (!text.includes(FORMAT)) throw new Refusal(NOT_A_BACKUP);
    throw new Refusal(
      END_OF_TABLES.test(text.slice(-500))
        ? `The file is damaged: it is not valid JSON. ${(error as Error).message}`
        : 'The file is cut short. Copy it again from where it was saved.',
    );
  }
}

const describeFlaw = ({ table, index, problem }: Flaw) =>
  `The file is damaged at ${table}, row ${formatCount(index + 1)}: ${problem}.`;

function describeField(field: string, { input, message }: v.GenericIssue): string {
  if (input === undefined) return `${field} is missing`;
  // The schemas that the forms share answer in whole sentences.
  if (message.endsWith('.')) return `${field} ${NOT_ALLOWED}. ${message.slice(0, -1)}`;
  const value = input && typeof input === 'object' ? '' : JSON.stringify(input);
  return [field, value.length <= 40 && value, message].filter(Boolean).join(' ');
}

function describeIssue(issue: v.GenericIssue): string {
  const keys = issue.path?.map(({ key }) => key) ?? [];
  const [, table, index, column] = keys;
  const field = describeField(String(keys.at(-1)), issue);
  if (typeof index !== 'number') return `The file is damaged: ${field}.`;
  const wholeRow = issue.kind === 'schema' ? 'it is not a record' : issue.message;
  return describeFlaw({ table: String(table), index, problem: column ? field : wholeRow });
}

/**
 * Checks everything, and throws a `Refusal` that names the first fault. `altered` is a sound file
 * whose records are not those that were exported.
 */
export function parseBackup(bytes: ArrayBuffer): Backup & { altered: boolean } {
  const json = parseJson(decode(bytes));
  if (!v.is(HeaderSchema, json)) throw new Refusal(NOT_A_BACKUP);
  if (typeof json.version === 'number' && json.version > VERSION) {
    throw new Refusal('A newer version of this app made it. Update the app, then import it again.');
  }

  const result = v.safeParse(BackupSchema, json, { abortEarly: true, message: NOT_ALLOWED });
  if (!result.success) throw new Refusal(describeIssue(result.issues[0]));
  const tables = result.output.tables as Tables;

  const flaw = findFlaw(tables);
  if (flaw) throw new Refusal(describeFlaw(flaw));
  return { day: result.output.day, tables, altered: result.output.checksum !== checksumOf(tables) };
}
