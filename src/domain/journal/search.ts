import { foldText } from '../search/fold';
import { searchTerms } from '../search/match';
import { excerptOf } from './journal-text';

const PHRASE = /["“„]([^"“”„]+)["”“]/g;
const WORDS_OF_CONTEXT = 6;

const literally = (typed: string) => foldText(typed).replace(/\s+/g, ' ').trim();

/** What an entry must all contain: each word, and each quoted phrase with its punctuation. */
export function soughtTexts(typed: string): string[] {
  const phrases = (typed.match(PHRASE) ?? []).map((phrase) => literally(phrase.slice(1, -1)));
  const words = searchTerms(typed.replace(PHRASE, ' ')).flatMap((term) => term.words);
  const sought = [...phrases, ...words];
  return (sought.length > 0 ? sought : [literally(typed)]).filter(Boolean);
}

/** An excerpt that begins a few words before the match. */
export function excerptAround(text: string, sought: string): string {
  // Folding can change the length of a word, but not the number of words.
  const folded = foldText(text);
  const wordsBefore = folded.slice(0, Math.max(0, folded.indexOf(sought))).split(' ').length - 1;
  const skipped = wordsBefore - WORDS_OF_CONTEXT;
  return excerptOf(skipped > 0 ? `…${text.split(' ').slice(skipped).join(' ')}` : text);
}
