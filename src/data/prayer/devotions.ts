import { prayerIdsOf, stringBeads, type BeadOrder } from '../../domain/prayer/bead-order';
import type { Devotion, DevotionRef } from '../../domain/prayer/devotion';
import type { Wording } from '../../domain/prayer/prayer';
import { meditationId, scriptureId, stepsOf } from '../../domain/prayer/steps';
import { isMysteries, MYSTERY_NAMES, type Mysteries } from '../../domain/rosary/mysteries';
import { rosaryOrder } from '../../domain/rosary/order';
import type { ContentDb } from '../content-db';
import type { Block, OwnPrayer, StoredWording } from './tables';
import { expandWording } from './wording';

export const listChaplets = (content: ContentDb) =>
  content.selectFrom('chaplets').select(['id', 'title', 'summary']).orderBy('position').execute();

export async function readChaplet(content: ContentDb, id: string) {
  const chaplet = await content
    .selectFrom('chaplets')
    .select(['id', 'title', 'summary', 'about', 'source', 'note'])
    .where('id', '=', id)
    .executeTakeFirst();
  return chaplet ?? null;
}

export const listMysteries = (content: ContentDb) =>
  content.selectFrom('mysteries').selectAll().orderBy('number').execute();

async function readRosaryOrder(content: ContentDb, set: Mysteries) {
  const five = (await listMysteries(content)).filter(({ mysteries }) => mysteries === set);
  return { title: MYSTERY_NAMES[set], order: rosaryOrder(five), ownPrayers: [] };
}

async function readOrder(content: ContentDb, { kind, id }: DevotionRef) {
  if (kind === 'rosary') return isMysteries(id) ? readRosaryOrder(content, id) : null;
  const chaplet = await content
    .selectFrom('chaplets')
    .select(['title', 'beadOrder', 'ownPrayers'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!chaplet) return null;
  return {
    title: chaplet.title,
    order: JSON.parse(chaplet.beadOrder) as BeadOrder,
    ownPrayers: JSON.parse(chaplet.ownPrayers) as OwnPrayer[],
  };
}

/** A devotion's steps and prayers, before any Scripture is looked up. */
export async function readOutline(content: ContentDb, ref: DevotionRef) {
  const found = await readOrder(content, ref);
  if (!found) return null;
  const { title, order, ownPrayers } = found;
  const rows = await content
    .selectFrom('prayers')
    .select(['id', 'title', 'wording'])
    .where('id', 'in', prayerIdsOf(order))
    .execute();
  const prayers = [
    ...rows.map((row) => ({ ...row, wording: JSON.parse(row.wording) as StoredWording })),
    ...ownPrayers,
  ];
  const titles = Object.fromEntries(prayers.map((prayer) => [prayer.id, prayer.title]));
  return { title, order, prayers, steps: stepsOf(order, (id) => titles[id] ?? id) };
}

export async function readDevotion(content: ContentDb, ref: DevotionRef): Promise<Devotion | null> {
  const outline = await readOutline(content, ref);
  if (!outline) return null;
  const { title, order, prayers, steps } = outline;

  const texts: Record<string, Wording> = {};
  const single = (block: Block) => expandWording(content, { english: [block], latin: null });
  for (const { id, wording } of prayers) texts[id] = await expandWording(content, wording);
  for (const [index, { citation, meditation }] of order.groups.entries()) {
    if (citation) texts[scriptureId(index)] = await single({ kind: 'scripture', text: citation });
    if (meditation) texts[meditationId(index)] = await single({ kind: 'words', text: meditation });
  }
  const worded = steps.map((step) => {
    const wording = texts[step.textId];
    if (!wording) throw new Error(`The prayer “${step.textId}” is missing.`);
    return { ...step, wording };
  });
  return { ...ref, title, order, beads: stringBeads(order).beads, steps: worded };
}
