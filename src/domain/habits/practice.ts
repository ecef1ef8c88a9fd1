const PRACTICE_KINDS = [
  'prayer',
  'rosary',
  'chaplet',
  'scripture',
  'mass',
  'confession',
  'service',
] as const;

export type PracticeKind = (typeof PRACTICE_KINDS)[number];

/** Something done in the app: a whole kind (`chaplet`) or one item (`chaplet:divine-mercy`). */
export type Practice = PracticeKind | `${'prayer' | 'chaplet'}:${string}`;

export function isPractice(value: unknown): value is Practice {
  return (
    PRACTICE_KINDS.some((kind) => kind === value) ||
    (typeof value === 'string' && /^(prayer|chaplet):[a-z0-9-]{1,80}$/.test(value))
  );
}

export function splitPractice(practice: Practice): { kind: PracticeKind; id?: string } {
  const [kind, id] = practice.split(':');
  return { kind: kind as PracticeKind, id };
}

/** Finishing one chaplet satisfies a habit linked to it, and one linked to any chaplet. */
export const linksSatisfiedBy = (finished: Practice): Practice[] => [
  finished,
  splitPractice(finished).kind,
];

/** What the habit form offers. Any other prayer or chaplet is linked from its own page. */
export const LINKABLE_PRACTICES: readonly { value: Practice; label: string }[] = [
  { value: 'prayer:morning-prayer', label: 'Morning Prayer' },
  { value: 'prayer:night-prayer', label: 'Night Prayer' },
  { value: 'prayer:angelus', label: 'The Angelus' },
  { value: 'prayer:examen', label: 'The examen' },
  { value: 'prayer:silent-prayer', label: 'Silent prayer' },
  { value: 'prayer', label: 'Any prayer' },
  { value: 'rosary', label: 'The Rosary' },
  { value: 'chaplet:divine-mercy', label: 'Divine Mercy Chaplet' },
  { value: 'chaplet', label: 'Any chaplet' },
  { value: 'scripture', label: 'Reading Scripture' },
  { value: 'mass', label: 'Logging a Mass' },
  { value: 'confession', label: 'Going to confession' },
  { value: 'service', label: 'Logging service or charity' },
];
