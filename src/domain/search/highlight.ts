import { foldText } from './fold';
import type { Wanted } from './query';
import { isCommonWord } from './word-endings';

export interface Run {
  text: string;
  marked: boolean;
}

interface Mark {
  start: number;
  end: number;
  term: Wanted;
}

const LEAD_IN = 50;

/** Marks are found word by word, because folding changes a text's length. */
function findMarks(text: string, wanted: readonly Wanted[]): Mark[] {
  const words = Array.from(text.matchAll(/[\p{L}\p{N}\p{M}]+/gu), ({ 0: word, index }) => ({
    folded: /^\w+$/.test(word) ? word.toLowerCase() : foldText(word),
    start: index,
    end: index + word.length,
  }));
  const marks = wanted.flatMap((term) => {
    const forms = [...term.forms, ...term.looseForms].map((form) => form.split(' '));
    return words.flatMap(({ folded, start, end }, at): Mark[] => {
      const form = forms.find((parts) => parts.every((part, i) => words[at + i]?.folded === part));
      if (form) return [{ start, end: words[at + form.length - 1]?.end ?? end, term }];
      return term.prefix && folded.startsWith(term.prefix) ? [{ start, end, term }] : [];
    });
  });
  return marks.sort((a, b) => a.start - b.start);
}

const isTelling = ({ forms }: Wanted) => !forms.every(isCommonWord);

/** Neighbouring marks become one. A lone "the" is left plain, unless nothing else was asked for. */
function findStretches(text: string, wanted: readonly Wanted[]) {
  const stretches: { start: number; end: number; terms: Wanted[] }[] = [];
  for (const { start, end, term } of findMarks(text, wanted)) {
    const last = stretches.at(-1);
    if (last && /^ ?$/.test(text.slice(last.end, start))) {
      last.end = Math.max(last.end, end);
      last.terms.push(term);
    } else stretches.push({ start, end, terms: [term] });
  }
  const telling = wanted.filter(isTelling);
  return stretches.filter(
    ({ terms }) => telling.length === 0 || terms.some((term) => telling.includes(term)),
  );
}

/** The whole text, in runs. */
export function highlight(text: string, wanted: readonly Wanted[]): Run[] {
  const edges = findStretches(text, wanted).flatMap(({ start, end }) => [start, end]);
  return [0, ...edges]
    .map((start, index) => ({ text: text.slice(start, edges[index]), marked: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}

/** About `length` characters, in whole words, from where the most wanted words stand together. */
export function snippet(whole: string, wanted: readonly Wanted[], length: number): string {
  const text = whole.replace(/\n+/g, ' ');
  if (text.length <= length) return text;
  const stretches = findStretches(text, wanted);
  let best = { start: 0, score: 0 };
  for (const [index, { start, terms }] of stretches.entries()) {
    const inView = stretches
      .slice(index, index + 2 * wanted.length)
      .filter(({ end }) => end <= start + length - LEAD_IN);
    const score = new Set(inView.flatMap((stretch) => stretch.terms)).size + new Set(terms).size;
    if (score > best.score) best = { start, score };
  }
  const from = text.lastIndexOf(' ', Math.min(best.start - LEAD_IN, text.length - length)) + 1;
  const to = text.indexOf(' ', from + length);
  const opening = from > 0 ? '…' : '';
  if (to < 0 || to > text.length - LEAD_IN / 2) return opening + text.slice(from);
  return `${opening}${text.slice(from, to).replace(/[,;:.]+$/, '')}…`;
}
