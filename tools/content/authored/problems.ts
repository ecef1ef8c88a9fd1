/** Where something stands: a file's path within the content folder, and an item's id or number. */
export interface Place {
  file: string;
  label?: string;
}

export interface Problem extends Place {
  field?: string;
  message: string;
}

export function problemAt({ file, label }: Place, field: string, message: string): Problem {
  return { file, label, field, message };
}

export const tooFew = (name: string, count: number, fewest: number): Problem[] =>
  count < fewest ? [{ file: name, message: `has ${count} items, and needs ${fewest}` }] : [];

/** A clash is reported at both ends, so that whoever checks either file sees it. */
export function clashProblems(pairs: [Place, Place][], field: string, clash: string): Problem[] {
  const report = (here: Place, there: Place) =>
    problemAt(here, field, `${clash} ${there.label} in ${there.file}`);
  return pairs.flatMap(([first, second]) => [report(first, second), report(second, first)]);
}

/** The first item with each key, paired with every later one. */
export function repeats<Item>(items: readonly Item[], keyOf: (item: Item) => string) {
  const firsts = new Map<string, Item>();
  return items.flatMap((item): [Item, Item][] => {
    const first = firsts.get(keyOf(item));
    if (first) return [[first, item]];
    firsts.set(keyOf(item), item);
    return [];
  });
}

export const formatProblem = ({ file, label, field, message }: Problem) =>
  [`content/${file}`, label, field, message].filter(Boolean).join(': ');
