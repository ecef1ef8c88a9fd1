import { readFileSync, renameSync, rmSync } from 'node:fs';
import { hash } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

import type { ContentTables } from '../../src/data/content-db';
import { connect } from '../../src/data/kysely';
import { nodeDriver } from '../../src/platform/sql/node-driver';
import type { ContentManifest } from './built';
import type { Build, ContentStep } from './step';

/** Replaces `file` only once every step has passed, so a reader never meets half a database. */
export async function writeDatabase(
  file: string,
  steps: readonly ContentStep[],
  { textsDir, contentDir, report }: Omit<Build, 'sqlite' | 'content'>,
): Promise<ContentManifest> {
  const temporary = `${file}.${process.pid}.tmp`;
  rmSync(temporary, { force: true });
  const sqlite = new DatabaseSync(temporary);
  try {
    sqlite.exec('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
    const content = connect<ContentTables>(nodeDriver(sqlite));
    for (const step of steps) {
      const reportStep = (line: string) => report(`${step.name}: ${line}`);
      await step.run({ sqlite, content, textsDir, contentDir, report: reportStep });
    }
    sqlite.exec('VACUUM');
    sqlite.close();

    const bytes = readFileSync(temporary);
    renameSync(temporary, file);
    return {
      version: hash('sha256', bytes).slice(0, 12),
      bytes: bytes.length,
      hasTexts: textsDir !== null,
    };
  } finally {
    if (sqlite.isOpen) sqlite.close();
    rmSync(temporary, { force: true });
  }
}
