import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';
import { parseDocument } from 'yaml';

import { clashProblems, problemAt, repeats, type Place, type Problem } from './problems';

export interface Format<Item> {
  /** The folder within `content/`. */
  name: string;
  /** A file holds a list of items, or one item and is named after its id. */
  layout: 'lists' | 'one-per-file';
  schema: v.GenericSchema<unknown, Item>;
}

export interface Entry<Item> extends Required<Place> {
  item: Item;
}

export interface Reading<Item> {
  entries: Entry<Item>[];
  /** Includes the ids of faulty items, so that one fault does not also break each link to it. */
  ids: Set<string>;
  problems: Problem[];
}

const Identified = v.object({ id: v.string() });

/** "days 3 meditation": people count from 1. */
const fieldOf = (issue: v.BaseIssue<unknown>) =>
  (issue.path ?? []).map(({ key }) => (typeof key === 'number' ? key + 1 : key)).join(' ');

function parseFile(file: string, layout: Format<unknown>['layout']) {
  const source = new TextDecoder().decode(readFileSync(file));
  // The failsafe schema keeps every value as typed: 007 and 3.10 are not numbers.
  const document = parseDocument(source, { schema: 'failsafe' });
  // One slip in the syntax can make every later line an error.
  const faults = document.errors.slice(0, 10).map(({ message }) => message.replace(/:?\n.*/s, ''));
  if (faults.length > 0) return { values: [], faults };
  try {
    const value: unknown = document.toJS();
    if (layout === 'one-per-file') return { values: [value], faults };
    if (Array.isArray(value)) return { values: value as unknown[], faults };
    return { values: [], faults: ['must be a list of items, each starting with "- id:"'] };
  } catch (error) {
    // Text that starts with an asterisk reads as an alias, which fails only here.
    return { values: [], faults: [(error as Error).message] };
  }
}

export function readEntries<Item>(contentDir: string, format: Format<Item>): Reading<Item> {
  const entries: Entry<Item>[] = [];
  const identified: Required<Place>[] = [];
  const problems: Problem[] = [];

  for (const name of globSync('*', { cwd: path.join(contentDir, format.name) }).sort()) {
    const file = `${format.name}/${name}`;
    const { values, faults } = name.endsWith('.yaml')
      ? parseFile(path.join(contentDir, file), format.layout)
      : { values: [], faults: ['is not a .yaml file'] };
    problems.push(...faults.map((message) => ({ file, message })));

    for (const [index, value] of values.entries()) {
      const id = v.is(Identified, value) ? value.id.trim() : '';
      const place = { file, label: id || `item ${index + 1}` };
      if (id) identified.push(place);
      if (id && format.layout === 'one-per-file' && name !== `${id}.yaml`) {
        problems.push(problemAt(place, 'id', 'must match the name of its file'));
      }
      const result = v.safeParse(format.schema, value, { abortPipeEarly: true });
      if (result.success) entries.push({ ...place, item: result.output });
      for (const issue of result.issues ?? []) {
        problems.push(problemAt(place, fieldOf(issue), issue.message));
      }
    }
  }

  const repeatedIds = repeats(identified, ({ label }) => label);
  problems.push(...clashProblems(repeatedIds, 'id', 'is the same as'));
  return { entries, ids: new Set(identified.map(({ label }) => label)), problems };
}
