import type { BeadKind, BeadOrder } from './bead-order';
import { secondsToSay } from './pace';
import type { Wording } from './prayer';
import type { Step } from './steps';

/** A Rosary's `id` names its mysteries. */
export interface DevotionRef {
  kind: 'rosary' | 'chaplet';
  id: string;
}

export interface WordedStep extends Step {
  wording: Wording;
}

/** Everything that the player needs, so that no bead waits for a query. */
export interface Devotion extends DevotionRef {
  title: string;
  order: BeadOrder;
  beads: BeadKind[];
  steps: WordedStep[];
}

/** How a saved place names its devotion. */
export const devotionKey = ({ kind, id }: DevotionRef) => `${kind}:${id}`;

export function parseDevotionKey(key: string): DevotionRef | null {
  const [kind, id] = key.split(':');
  return (kind === 'rosary' || kind === 'chaplet') && id ? { kind, id } : null;
}

/** At the pace of auto-advance. */
export function usualMinutes({ steps }: Devotion): number {
  const seconds = steps.reduce((sum, { wording }) => sum + secondsToSay(wording.english), 0);
  return Math.round(seconds / 60);
}
