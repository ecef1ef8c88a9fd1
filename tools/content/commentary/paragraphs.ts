const LONG_PARAGRAPH = 900;
const SHORTEST_PIECE = 250;

// The abbreviations in references are short or capitalised, so a longer plain word ends a sentence.
const SENTENCE_END =
  /(?<= [a-z]{4,}(?<! chap| serm| tract| cont| edit| epist| quaest)[.?!]["”’]?) (?=["“‘]?[A-Z][a-z ])/g;

const isInBrackets = (text: string, at: number) =>
  text.lastIndexOf('(', at) > text.lastIndexOf(')', at);

/** Some notes run for pages without a break. Each is halved at the sentence nearest its middle. */
function divide(text: string): string[] {
  if (text.length <= LONG_PARAGRAPH) return [text];
  const fromMiddle = (at: number) => Math.abs(at - text.length / 2);
  const [cut] = Array.from(text.matchAll(SENTENCE_END), ({ index }) => index)
    .filter((at) => fromMiddle(at) < text.length / 2 - SHORTEST_PIECE && !isInBrackets(text, at))
    .sort((a, b) => fromMiddle(a) - fromMiddle(b));
  return cut ? [...divide(text.slice(0, cut)), ...divide(text.slice(cut + 1))] : [text];
}

/** Plain text, with a blank line between paragraphs of a readable length. */
export const joinParagraphs = (paragraphs: readonly string[]) =>
  paragraphs
    .map((text) =>
      text
        .replace(/\s{2,}/g, ' ')
        .replace(/ (?=[,;])/g, '')
        .trim(),
    )
    .filter((text) => text !== '')
    .flatMap(divide)
    .join('\n\n');

/** The USFM editions were typed with straight quotes and rows of hyphens. */
export const typeset = (text: string) =>
  text
    .replace(/ ?-{2,}(?: -{2,})* ?/g, '—')
    .replace(/\.{3,}/g, '…')
    .replace(/(?<=^|[\s([—])"(?=\S)/g, '“')
    .replace(/(?<=^|[\s([—“])['`](?=\S)/g, '‘')
    // A mark between two spaces closes an open quotation, or else opens one.
    .replace(/(“[^"“]*) "(?= )/g, '$1”')
    .replaceAll(' " ', ' “')
    .replaceAll('"', '”')
    .replace(/['`]/g, '’');
