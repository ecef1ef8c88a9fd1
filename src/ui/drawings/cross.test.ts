import { settingOf } from './cross-ornaments';
import { piecesOf } from './cross-shape';
import { crossStyle } from './cross-styles';
import { times } from './geometry';

test('every tier of twenty years has forty pieces and a look of its own', () => {
  const styles = times(184, (index) => crossStyle(index + 1));
  for (const { flare } of styles) expect(new Set(piecesOf(flare).map(({ d }) => d)).size).toBe(40);
  const looks = styles.map((style) => JSON.stringify([style.pieces, settingOf(style, '', '')]));
  expect(new Set(looks).size).toBe(styles.length);
  expect(looks.filter((look) => look.includes('NaN'))).toEqual([]);
});
