/** How much keeping a stream at an even pace matters, beside making the days equal. */
const PACE_WEIGHT = 0.1;
const ROUNDS = 3;

export const sum = (numbers: readonly number[]) => numbers.reduce((a, b) => a + b, 0);

/**
 * How many of a stream's portions each day takes, so that the days come nearest to the `room` that
 * they have. Least squares, by dynamic programming over the portions read so far.
 */
function shareOut(words: readonly number[], room: readonly number[]): number[] {
  const upTo = [0];
  for (const count of words) upTo.push(upTo.at(-1)! + count);
  const pace = sum(words) / room.length;
  const fewest = words.length >= room.length ? 1 : 0;
  const most = 4 * Math.ceil(words.length / room.length);

  let costs = upTo.map((_, end) => (end === 0 ? 0 : Infinity));
  const choices = room.map((wanted, day) => {
    const before = costs;
    const taken = new Uint16Array(upTo.length);
    costs = upTo.map((read, end) => {
      let least = Infinity;
      for (let count = fewest; count <= Math.min(most, end); count++) {
        const excess = read - upTo[end - count]! - wanted;
        const cost = before[end - count]! + excess * excess;
        if (cost >= least) continue;
        least = cost;
        taken[end] = count;
      }
      const drift = read - pace * (day + 1);
      return least + PACE_WEIGHT * drift * drift;
    });
    return taken;
  });

  let end = words.length;
  return choices
    .reverse()
    .map((taken) => {
      const count = taken[end]!;
      end -= count;
      return count;
    })
    .reverse();
}

/** Divides streams that are read side by side into days of about equal length: [stream][day]. */
export function balance<Item extends { words: number }>(streams: Item[][], dayCount: number) {
  const wordsIn = (items: Item[]) => sum(items.map(({ words }) => words));
  const perDay = wordsIn(streams.flat()) / dayCount;
  const divided: Item[][][] = [];
  const loadOn = (day: number, stream: number) => {
    const items = divided[stream]?.[day];
    return items ? wordsIn(items) : wordsIn(streams[stream]!) / dayCount;
  };

  // Each stream in turn fits itself around the others as they stand.
  for (let round = 0; round < ROUNDS; round++) {
    for (const [index, items] of streams.entries()) {
      const others = [...streams.keys()].filter((other) => other !== index);
      const room = Array.from(
        { length: dayCount },
        (_, day) => perDay - sum(others.map((other) => loadOn(day, other))),
      );
      const words = items.map((item) => item.words);
      const left = [...items];
      divided[index] = shareOut(words, room).map((count) => left.splice(0, count));
    }
  }
  return divided;
}
