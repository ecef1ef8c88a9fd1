import { readNotes } from '../../../src/data/commentary/notes';
import { readPassage } from '../../../src/data/scripture/passage';
import { UsageError, type InspectVerb } from '../verb';

export const verb: InspectVerb = {
  usage: 'commentary CITATION...',
  async *run(citations, open) {
    if (citations.length === 0) throw new UsageError('Give a citation, such as "John 3:16".');
    const content = await open();
    for (const citation of citations) {
      const { verses, unavailable } = await readPassage(content, citation);
      const found = await Promise.all(verses.map(({ key }) => readNotes(content, key)));
      const notes = new Map(
        found.flat().map(({ id, source, author, text }) => [id, { source, author, text }]),
      );
      yield { citation, notes: [...notes.values()], unavailable };
    }
  },
};
