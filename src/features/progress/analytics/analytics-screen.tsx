import { useState } from 'react';

import {
  civilPeriod,
  formatSpan,
  type Period,
  type PeriodKind,
} from '../../../domain/analytics/periods';
import { addDays, type Day } from '../../../domain/day';
import { CALENDAR_SPAN } from '../../../domain/liturgy/calendar-span';
import { useSeasonPeriodQuery } from '../../../state/analytics';
import { useSetting, useToday } from '../../../state/hooks';
import { Segmented } from '../../../ui/choices';
import { Screen } from '../../../ui/screen';
import { keepingLast, Loaded } from '../../../widgets/loaded';
import { Locked } from '../../../widgets/locked';
import { OutsideCalendar } from '../../../widgets/outside-calendar';
import { Pager } from '../pager';
import { PeriodReport } from './period-report';

const KINDS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'season', label: 'Season' },
  { value: 'year', label: 'Year' },
] as const;

function Analytics() {
  const today = useToday();
  const [{ kind, day = today }, show] = useState<{ kind: PeriodKind; day?: Day }>({
    kind: 'month',
  });
  const season = useSeasonPeriodQuery(
    { day, today, choice: useSetting('calendar') },
    { skip: kind !== 'season' },
  );

  function draw(period: Period | null) {
    if (!period) return <OutsideCalendar />;
    const hasEarlier = kind !== 'season' || period.first > CALENDAR_SPAN.first;
    return (
      <>
        <Pager
          noun={kind}
          title={period.title}
          detail={formatSpan(period)}
          onEarlier={hasEarlier && (() => show({ kind, day: addDays(period.first, -1) }))}
          onLater={period.last < today && (() => show({ kind, day: addDays(period.last, 1) }))}
        />
        <PeriodReport first={period.first} last={period.last} today={today} />
      </>
    );
  }

  const query =
    kind === 'season'
      ? keepingLast(season)
      : { ...season, currentData: civilPeriod(kind, day, today) };
  return (
    <Screen title="Analytics" parent="/progress">
      <Segmented<PeriodKind>
        label="Period"
        options={KINDS}
        value={kind}
        onChange={(chosen) => show({ kind: chosen })}
      />
      <Loaded query={query}>{draw}</Loaded>
    </Screen>
  );
}

export function AnalyticsScreen() {
  return (
    <Locked feature="analytics">
      <Analytics />
    </Locked>
  );
}
