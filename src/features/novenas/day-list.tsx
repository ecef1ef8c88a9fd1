import { router } from 'expo-router';

import type { Day } from '../../domain/day';
import {
  describeOpening,
  onDay,
  prayedOn,
  standingOf,
  type NovenaRun,
} from '../../domain/novenas/run';
import { dueDay } from '../../domain/plans/schedule';
import { useToday } from '../../state/hooks';
import { RowCard } from '../../ui/card';
import { CheckMark } from '../../ui/check-row';
import { Row } from '../../ui/row';
import { runQuery, type NovenaAndRuns } from './with-novena';

function describeDay(run: NovenaRun, number: number, today: Day) {
  switch (standingOf(run, number, today)) {
    case 'blocked':
      return describeOpening(run, number, today);
    case 'open':
      return `Day ${number}, ${dueDay(run, number) < today ? 'still open' : 'for today'}`;
    case 'prayed':
      return `Day ${number}, prayed ${onDay(prayedOn(run, number) ?? today, today)}`;
    case 'left':
      return `Day ${number}`;
  }
}

export function DayList({ novena, run }: Omit<NovenaAndRuns, 'runs'>) {
  const today = useToday();
  return (
    <RowCard>
      {novena.days.map(({ number, theme, citation }) => (
        <Row
          key={number}
          leading={run && <CheckMark checked={prayedOn(run, number) !== undefined} />}
          title={theme}
          detail={run ? describeDay(run, number, today) : `Day ${number} · ${citation}`}
          onPress={() => router.navigate(`/novenas/${novena.id}/${number}${runQuery(run)}`)}
        />
      ))}
    </RowCard>
  );
}
