import type { Slots } from './lectionary';
import type { Reading, ReadingKind } from './mass';

type Place = [slot: string, kind: ReadingKind, label: string];

const ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth', 'Seventh'];
const PSALM = 'Responsorial Psalm';

/** A long vigil alternates readings and psalms, and its last reading is the epistle. */
function vigilPlaces(slots: Slots): Place[] {
  const places: Place[] = [];
  for (let number = 1; slots[`reading${number}`]; number++) {
    places.push(
      slots[`reading${number + 1}`]
        ? [`reading${number}`, 'first', `${ORDINALS[number - 1]} Reading`]
        : [`reading${number}`, 'second', 'Epistle'],
      [`psalm${number}`, 'psalm', PSALM],
    );
  }
  return places;
}

/** Labels the readings of a Mass, in the order in which they are proclaimed. */
export function inOrderOfMass(slots: Slots): Reading[] {
  const places: Place[] = [
    ['procession', 'procession', 'Gospel at the Procession'],
    ...vigilPlaces(slots),
    ['first', 'first', 'First Reading'],
    ['psalm', 'psalm', PSALM],
    ['second', 'second', 'Second Reading'],
    ['gospel', 'gospel', 'Gospel'],
  ];
  return places.flatMap(([slot, kind, label]) => {
    const citations = slots[slot];
    return citations ? [{ kind, label, citations }] : [];
  });
}
