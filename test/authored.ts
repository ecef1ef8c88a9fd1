import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

const folders: string[] = [];

afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A temporary content folder. A string is written as it stands, and anything else as YAML. */
export function contentFolder(files: Record<string, unknown>): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'content-'));
  folders.push(folder);
  for (const [name, value] of Object.entries(files)) {
    const file = path.join(folder, name);
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, typeof value === 'string' ? value : stringify(value));
  }
  return folder;
}

export const filler = (stem: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${stem}${index}`).join(' ');

export const saint = (id: string, changes = {}) => ({
  id,
  name: id,
  feast: '10-01',
  role: 'Virgin',
  bio: filler(id, 40),
  prayer: filler(id, 15),
  ...changes,
});

export const term = (id: string, changes = {}) => ({
  id,
  term: id,
  topic: 'liturgy',
  definition: filler(id, 25),
  ...changes,
});

export const question = (id: string, changes = {}) => ({
  id,
  level: 1,
  prompt: `${filler(id, 5)}?`,
  answer: 'He wept',
  wrong: ['He slept', 'He fled', 'He sang'],
  ref: 'John 11:35',
  keywords: ['wept'],
  ...changes,
});

export const novena = (id: string, changes = {}, thirdDay = {}) => ({
  id,
  title: id,
  group: 'needs',
  needs: ['healing'],
  introduction: filler(id, 30),
  prayer: filler(id, 30),
  prayerSource: 'original',
  days: [...'abcdefghi'].map((letter) => ({
    theme: letter,
    citation: 'Psalm 23:1',
    meditation: filler(id + letter, 45),
    prayer: filler(id + letter, 15),
    ...(letter === 'c' && thirdDay),
  })),
  ...changes,
});
