import { foldText } from '../search/fold';
import { unescapeText } from './entities';

const LONGEST_EXCERPT = 240;

/** The words of a body that the editor or `sanitiseHtml` wrote, on one line. */
export function plainText(bodyHtml: string): string {
  const words = bodyHtml.replace(/<\/?(strong|em)>/g, '').replace(/<[^<>]*>/g, ' ');
  return unescapeText(words).replace(/\s+/g, ' ').trim();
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
