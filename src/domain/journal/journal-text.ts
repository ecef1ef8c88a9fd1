import { Parser } from 'htmlparser2';

import { foldText } from '../search/fold';

const LONGEST_EXCERPT = 240;

/** The words of a sanitised body, on one line. */
export function plainText(bodyHtml: string): string {
  const parts: string[] = [];
  new Parser({
    ontext: (text) => parts.push(text),
    onclosetag: (tag) => parts.push(tag === 'strong' || tag === 'em' ? '' : ' '),
  }).end(bodyHtml);
  return parts.join('').replace(/\s+/g, ' ').trim();
}

export function excerptOf(text: string): string {
  if (text.length <= LONGEST_EXCERPT) return text;
  // Dropping the last character also drops half of one that the cut went through.
  return `${[...text.slice(0, LONGEST_EXCERPT)].slice(0, -1).join('')}…`;
}

/** The row of `journalText` for a sanitised body. */
export function journalText(bodyHtml: string): { excerpt: string; folded: string } {
  const text = plainText(bodyHtml);
  return { excerpt: excerptOf(text), folded: foldText(text) };
}
