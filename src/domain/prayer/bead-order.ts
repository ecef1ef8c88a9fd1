export const PENDANT_BEADS = ['cross', 'medal', 'large', 'small'] as const;

export type BeadKind = (typeof PENDANT_BEADS)[number] | 'centre' | 'gap';

/** A prayer before or after the groups. */
export interface Saying {
  say: string;
  /** Counts along the pendant from 1, its cross or medal. Without it, the centrepiece. */
  on?: number;
  times?: number;
  intention?: string;
}

/** A decade, or what stands for one. Its title, Scripture and meditation announce it. */
export interface BeadGroup {
  beads: number;
  title?: string;
  citation?: string;
  meditation?: string;
  fruit?: string;
  /** One for each small bead. */
  intentions?: string[];
}

/** How the Rosary or a chaplet is strung and prayed. Prayers are named by id. */
export interface BeadOrder {
  /** From the far end up to the centrepiece. */
  pendant: (typeof PENDANT_BEADS)[number][];
  /** On a rosary, the first decade's large bead is the pendant's last. */
  firstLargeBead?: 'pendant' | 'loop';
  /** "Decade" */
  groupName: string;
  /** "Mystery", where that differs from the group's name. */
  themeName?: string;
  opening: Saying[];
  /** Without it there are no large beads, and bare chain parts the groups. */
  onLarge?: string;
  onSmall: string;
  afterGroup: string[];
  groups: BeadGroup[];
  closing: Saying[];
}

/** Beads are numbered from the end of the pendant, through the centrepiece and round the loop. */
export function stringBeads({ pendant, groups, onLarge, firstLargeBead }: BeadOrder) {
  const beads: BeadKind[] = [...pendant, 'centre'];
  const strung = groups.map((group, index) => {
    const isInLoop = index > 0 || firstLargeBead === 'loop';
    if (isInLoop) beads.push(onLarge ? 'large' : 'gap');
    const head = !isInLoop && onLarge ? pendant.length - 1 : beads.length - 1;
    const firstSmall = beads.length;
    beads.push(...Array<BeadKind>(group.beads).fill('small'));
    return { ...group, head, firstSmall };
  });
  return { beads, groups: strung };
}

export function prayerIdsOf({ opening, onLarge, onSmall, afterGroup, closing }: BeadOrder) {
  const sayings = [...opening, ...closing].map(({ say }) => say);
  return [...new Set([...sayings, ...(onLarge ? [onLarge] : []), onSmall, ...afterGroup])];
}
