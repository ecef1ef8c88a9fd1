import { spokenLines, type Paragraph } from './prayer';

const WORDS_A_SECOND = 3.2;

export const BREATH_SECONDS = 1;

/** How long the words take, said without hurry and followed by a breath. */
export function secondsToSay(paragraphs: readonly Paragraph[]): number {
  const words = spokenLines(paragraphs).join(' ').split(/\s+/).length;
  return words / WORDS_A_SECOND + BREATH_SECONDS;
}
