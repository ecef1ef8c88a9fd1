import { readPassage } from '../../../src/data/scripture/passage';
import { UsageError, type InspectVerb } from '../verb';

export const verb: InspectVerb = {
  usage: 'passage CITATION...',
  async *run(citations, open) {
    if (citations.length === 0) throw new UsageError('Give a citation, such as "John 3:16".');
    const content = await open();
    for (const citation of citations) {
      const passage = await readPassage(content, citation);
      const verses = passage.verses.map(({ chapter, verse, text }) => ({ chapter, verse, text }));
      yield { ...passage, verses };
    }
  },
};
