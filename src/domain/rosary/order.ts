import type { BeadGroup, BeadOrder } from '../prayer/bead-order';

export const DECADES = 5;

/** The Rosary as it is commonly prayed. Without mysteries, it is the bare beads. */
export const rosaryOrder = (mysteries: readonly Omit<BeadGroup, 'beads'>[] = []): BeadOrder => ({
  pendant: ['cross', 'large', 'small', 'small', 'small', 'large'],
  firstLargeBead: 'pendant',
  groupName: 'Decade',
  themeName: 'Mystery',
  opening: [
    { say: 'sign-of-the-cross', on: 1 },
    { say: 'apostles-creed', on: 1 },
    { say: 'our-father', on: 2 },
    { say: 'hail-mary', on: 3, intention: 'For faith' },
    { say: 'hail-mary', on: 4, intention: 'For hope' },
    { say: 'hail-mary', on: 5, intention: 'For charity' },
    { say: 'glory-be', on: 5.5 },
  ],
  onLarge: 'our-father',
  onSmall: 'hail-mary',
  afterGroup: ['glory-be', 'fatima-prayer'],
  groups: Array.from({ length: DECADES }, (_, index) => ({ ...mysteries[index], beads: 10 })),
  closing: [
    { say: 'hail-holy-queen' },
    { say: 'rosary-prayer' },
    { say: 'sign-of-the-cross', on: 1 },
  ],
});
