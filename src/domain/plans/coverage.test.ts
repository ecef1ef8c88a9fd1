import { chaptersCompleted } from './coverage';

test.each([
  [['Mark 1:1-28'], [], []],
  [['Mark 1:29—2:12'], ['Mark 1:1-28', 'Mark 5'], [1]],
  [['Psalms 9-10', 'Psalm 116'], [], [9, 10, 116]],
  // The reader's Joel 2 holds the modern chapters 2 and 3, and its Malachi 3-4 the modern 3.
  [['Joel 1-2'], [], [1]],
  [['Joel 3-4'], ['Joel 1-2'], [2, 3]],
  [['Malachi 3'], [], [3, 4]],
  [['Esther F'], ['Esther A', 'Esther 10'], [10, 11]],
  [['Jude 1-25'], [], [1]],
])('%j after %j completes the reader’s chapters %j', (citations, earlier, chapters) => {
  expect(chaptersCompleted(citations, earlier).map(({ chapter }) => chapter)).toEqual(chapters);
});
