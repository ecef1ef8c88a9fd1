import { MONTH_NAMES } from '../day-format';
import { foldText } from '../search/fold';
import type { Wanted } from '../search/query';
import { describeSaint, type SaintSummary } from './saint';
import type { IndexEntry, IndexSection } from './sections';

export const saintEntry = (saint: SaintSummary): IndexEntry => ({
  id: saint.id,
  title: saint.name,
  detail: describeSaint(saint),
  aside: `${MONTH_NAMES[saint.feastMonth - 1]?.slice(0, 3)} ${saint.feastDay}`,
});

/** Where it was not the name that matched, the entry says what did. */
export function foundSaintEntry(saint: SaintSummary, wanted: readonly Wanted[]): IndexEntry {
  const holds = (text: string, { forms, looseForms }: Wanted) =>
    [...forms, ...looseForms].some((form) =>
      ` ${foldText(text).replace(/\W+/g, ' ')}`.includes(` ${form}`),
    );
  const elsewhere = wanted.filter((word) => !holds(saint.name, word));
  const explains = (text: string) => elsewhere.some((word) => holds(text, word));
  const patronage = saint.patronage.filter(explains).join(', ');
  const alias = saint.aliases.find(explains);
  const reason = patronage ? `Patron of ${patronage}` : alias && `Also called ${alias}`;
  return { ...saintEntry(saint), ...(reason && { detail: reason }) };
}

export const byMonth = (saints: readonly SaintSummary[]): IndexSection[] =>
  MONTH_NAMES.map((heading, index) => ({
    heading,
    entries: saints
      .filter(({ feastMonth }) => feastMonth === index + 1)
      .sort((a, b) => a.feastDay - b.feastDay)
      .map(saintEntry),
  }));
