import { stringBeads, type BeadKind, type BeadOrder, type Saying } from './bead-order';

const ORDINALS = [
  'First',
  'Second',
  'Third',
  'Fourth',
  'Fifth',
  'Sixth',
  'Seventh',
  'Eighth',
  'Ninth',
];

const OPENING = 'Opening';
const CLOSING = 'Closing';

export const MOST_GROUPS = ORDINALS.length;

/** What one tap brings. */
export interface Step {
  /** A prayer's id, or a `scriptureId` or `meditationId`. */
  textId: string;
  /** A bead's number. A half is the chain after that bead. */
  bead: number;
  /** "Second Mystery" */
  eyebrow: string;
  /** "The Wedding at Cana" */
  title: string;
  /** "Decade 2 · Bead 4 of 10" */
  counter: string;
  intention?: string;
  /** The first step of a group, or the first after its small beads: the hand should feel it. */
  turn?: 'opens' | 'closes';
}

export const scriptureId = (group: number) => `scripture:${group}`;
export const meditationId = (group: number) => `meditation:${group}`;

type TitleOf = (prayerId: string) => string;

function sayingSteps(part: string, sayings: Saying[], centre: number, titleOf: TitleOf): Step[] {
  const said = sayings.flatMap((saying) => Array<Saying>(saying.times ?? 1).fill(saying));
  return said.map(({ say, on, intention }, index) => ({
    textId: say,
    bead: on === undefined ? centre : on - 1,
    eyebrow: part,
    title: titleOf(say),
    counter: `Prayer ${index + 1} of ${said.length}`,
    intention,
  }));
}

const markTurn = (turn: Step['turn'], steps: Step[]) =>
  steps.map((step, index) => (index === 0 ? { ...step, turn } : step));

export function stepsOf(order: BeadOrder, titleOf: TitleOf): Step[] {
  const { groupName, themeName = groupName, onLarge, onSmall } = order;
  const { groups } = stringBeads(order);
  const centre = order.pendant.length;

  function groupSteps(group: (typeof groups)[number], index: number): Step[] {
    const { head, firstSmall } = group;
    const step = (textId: string, bead: number, place: string, intention?: string): Step => ({
      textId,
      bead,
      eyebrow: `${ORDINALS[index]} ${themeName}`,
      title: group.title ?? titleOf(textId),
      counter: `${groupName} ${index + 1} · ${place}`,
      intention,
    });
    // An untitled group already shows the prayer's name as its title.
    const named = (id: string, otherwise: string) => (group.title ? titleOf(id) : otherwise);
    const reflection = group.citation ? 'Meditation' : 'Invocation';
    const fruit = group.fruit && `Fruit of the mystery: ${group.fruit}`;
    return [
      ...markTurn('opens', [
        ...(group.citation ? [step(scriptureId(index), head, 'Scripture')] : []),
        ...(group.meditation ? [step(meditationId(index), head, reflection, fruit)] : []),
        ...(onLarge ? [step(onLarge, head, named(onLarge, 'Large bead'))] : []),
        ...Array.from({ length: group.beads }, (_, at) =>
          step(
            onSmall,
            firstSmall + at,
            `Bead ${at + 1} of ${group.beads}`,
            group.intentions?.[at],
          ),
        ),
      ]),
      ...markTurn(
        'closes',
        order.afterGroup.map((id) => step(id, firstSmall + group.beads - 0.5, named(id, 'End'))),
      ),
    ];
  }

  return [
    ...sayingSteps(OPENING, order.opening, centre, titleOf),
    ...groups.flatMap(groupSteps),
    ...markTurn('closes', sayingSteps(CLOSING, order.closing, centre, titleOf)),
  ];
}

/** The place in one line, for where the beads are not drawn. */
export const describePlace = ({ eyebrow, title, counter }: Step) =>
  eyebrow === OPENING || eyebrow === CLOSING ? `${eyebrow} · ${title}` : counter;

/** For each bead, the step at which it is first prayed on. The centrepiece need only be passed. */
export const firstSteps = (steps: readonly Step[], beads: readonly BeadKind[]): number[] =>
  beads.map((kind, index) =>
    steps.findIndex(({ bead }) => (kind === 'centre' ? bead >= index : bead === index)),
  );
