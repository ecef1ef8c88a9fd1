import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Book } from '../../../src/domain/scripture/books';

/** In the order of `BOOKS`. Both editions call James JAM. */
const FILE_NAMES = `
  GEN EXO LEV NUM DEU JOS JDG RUT 1SA 2SA 1KI 2KI 1CH 2CH EZR NEH TOB JDT EST 1MA 2MA
  JOB PSA PRO ECC SNG WIS SIR ISA JER LAM BAR EZK DAN HOS JOL AMO OBA JON MIC NAM HAB ZEP HAG ZEC MAL
  MAT MRK LUK JHN ACT ROM 1CO 2CO GAL EPH PHP COL 1TH 2TH 1TI 2TI TIT PHM HEB
  JAM 1PE 2PE 1JN 2JN 3JN JUD REV`;

export interface UsfmLine {
  /** Without its backslash, and empty where the line has none. */
  marker: string;
  text: string;
  /** Null before the first chapter. A prologue is chapter 0. */
  chapter: number | null;
  /** The edition's number for the verse last begun, or 0. */
  verse: number;
}

export function readUsfm(textsDir: string, edition: 'challoner' | 'haydock', book: Book) {
  const file = join(textsDir, edition, `${FILE_NAMES.trim().split(/\s+/)[book.id - 1]}.sfm`);
  const lines: UsfmLine[] = [];
  let chapter: number | null = null;
  let verse = 0;
  for (const line of readFileSync(file, 'utf8').split('\n')) {
    const [opening = '', marker = ''] = /^\s*\\(c(?=\d)|[a-z]+\d?)/.exec(line) ?? [];
    let text = line.slice(opening.length).trim();
    if (marker === 'c') [chapter, verse, text] = [parseInt(text, 10), 0, ''];
    if (marker === 'v') {
      // Where a psalm's count restarts, the running number follows in brackets.
      const [numbers = '', own, other] = /^(\d+)(?:\\f\*va \((\d+)\)\\va\*)?/.exec(text) ?? [];
      verse = Math.max(Number(own), Number(other ?? 0));
      text = text.slice(numbers.length).trim();
    }
    if (text !== '' && text !== '<>') lines.push({ marker, text, chapter, verse });
  }
  return lines;
}

export const withoutNotes = (usfm: string) => usfm.replace(/\\(f|x|vp|rq) .*?\\\1\*/g, '').trim();

/** The edition's own wording of each verse of a chapter. */
export function versesOf(lines: readonly UsfmLine[], chapter: number): Map<number, string> {
  const verses = new Map<number, string>();
  for (const { marker, text, verse } of lines.filter((line) => line.chapter === chapter)) {
    if (marker !== 'v' && marker !== 'p') continue;
    verses.set(verse, `${verses.get(verse) ?? ''} ${withoutNotes(text)}`.trim());
  }
  return verses;
}
