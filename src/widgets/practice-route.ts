import type { Day } from '../domain/day';
import { splitPractice, type Practice } from '../domain/habits/practice';

/** Where a linked habit leads, and the word on its button. */
export function practiceRoute(practice: Practice, today: Day): { href: string; verb: string } {
  const { kind, id } = splitPractice(practice);
  const item = id ? `/${id}` : '';
  return {
    prayer: { href: `/prayers${item}`, verb: 'Pray' },
    rosary: { href: '/rosary', verb: 'Pray' },
    chaplet: { href: id ? `/chaplets/${id}` : '/devotions', verb: 'Pray' },
    scripture: { href: `/readings/${today}`, verb: 'Read' },
    mass: { href: '/log/new?type=mass', verb: 'Log' },
    confession: { href: '/mercy', verb: 'Prepare' },
    service: { href: '/log/new?type=service', verb: 'Log' },
  }[kind];
}
