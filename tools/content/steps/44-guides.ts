import type { GuideTables } from '../../../src/data/guides/tables';
import { loadCollection, type Collection } from '../authored/collection';
import { collection as confession } from '../collections/confession';
import { collection as examination } from '../collections/examination';
import { collection as mass } from '../collections/mass';
import { insertRows } from '../insert-rows';
import type { Build, ContentStep } from '../step';

async function writeGuide<Item>(build: Build, table: keyof GuideTables, guide: Collection<Item>) {
  const report = (line: string) => build.report(`${guide.name}: ${line}`);
  const items = await loadCollection({ ...build, report }, guide);
  build.sqlite.exec(
    `CREATE TABLE ${table} (position INTEGER PRIMARY KEY, item TEXT NOT NULL) STRICT`,
  );
  insertRows(
    build.sqlite,
    table,
    items.map((item, index) => ({ position: index + 1, item: JSON.stringify(item) })),
  );
}

export const step: ContentStep = {
  name: 'Guides',
  async run(build) {
    await writeGuide(build, 'examinationCategory', examination);
    await writeGuide(build, 'confessionGuidance', confession);
    await writeGuide(build, 'massPart', mass);
  },
};
