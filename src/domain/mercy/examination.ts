export const STATES_OF_LIFE = {
  child: 'Child',
  teenager: 'Teenager',
  single: 'Single',
  married: 'Married',
  parent: 'Parent',
  consecrated: 'Ordained or consecrated',
  worker: 'Working',
  employer: 'In charge of others',
} as const;

export type StateOfLife = keyof typeof STATES_OF_LIFE;

export const STATE_IDS = Object.keys(STATES_OF_LIFE) as StateOfLife[];

export interface Prompt {
  id: string;
  /** In the first person, so that it can be read out in confession. */
  text: string;
  note?: string;
}

export interface Category {
  id: string;
  title: string;
  /** Without it, the category is for everyone but children. */
  for?: StateOfLife;
  introduction: string;
  /** What is not a sin, for the anxious and the wounded. */
  care: string;
  prompts: Prompt[];
}

export const GUIDANCE_KINDS = ['step', 'worry'] as const;

export interface Guidance {
  id: string;
  kind: (typeof GUIDANCE_KINDS)[number];
  title: string;
  text: string;
  say?: string;
  /** An id in the prayer book. */
  prayer?: string;
}

export const toggled = <Item>(items: readonly Item[], item: Item) =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];

/** A child has no other state of life. */
export const toggleState = (states: readonly StateOfLife[], state: StateOfLife) =>
  toggled(states, state).filter((other) => (other === 'child') === (state === 'child'));

export const fitsStates = (category: Category, states: readonly StateOfLife[]) =>
  category.for ? states.includes(category.for) : !states.includes('child');

export const markedIn = ({ prompts }: Category, marked: readonly string[]) =>
  prompts.filter(({ id }) => marked.includes(id));

type Keeping = 'empty' | 'unsaved' | 'saved' | 'changed';

export function keepingOf(marked: readonly string[], saved: readonly string[]): Keeping {
  if (saved.length === 0) return marked.length === 0 ? 'empty' : 'unsaved';
  const isSame = marked.length === saved.length && marked.every((id) => saved.includes(id));
  return isSame ? 'saved' : 'changed';
}
