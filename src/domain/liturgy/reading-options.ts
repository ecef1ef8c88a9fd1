import { parseCitation } from '../scripture/citation';
import { resolveCitation } from '../scripture/resolve-citation';

function versesOf(text: string) {
  const citation = parseCitation(text);
  return citation ? resolveCitation(citation).keys : [];
}

/** Names the options of one reading. A shorter form follows its longer one and lies within it. */
export function nameOptions(citations: string[]): string[] {
  const passages = citations.map(versesOf);
  const isShorter = passages.map((verses, index) => {
    const longer = passages[index - 1] ?? [];
    return verses.length < longer.length && verses.every((verse) => longer.includes(verse));
  });
  if (citations.length === 2 && isShorter[1]) return ['Longer form', 'Shorter form'];
  return citations.map((citation, index) =>
    isShorter[index] ? `${citation} (shorter form)` : citation,
  );
}
