import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import type { PlanDay } from '../../domain/plans/plan';
import { nextDayNumber } from '../../domain/plans/schedule';
import { RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { DayRow } from './day-row';
import type { PlanAndRun } from './with-plan';

const MOST_UNFOLDED = 50;
const DAYS_IN_A_FOLD = 30;

const dayRows = ({ plan, run }: PlanAndRun, days: PlanDay[]) =>
  days.map((day) => <DayRow key={day.number} planId={plan.id} run={run} day={day} />);

function Fold({ days, ...found }: PlanAndRun & { days: PlanDay[] }) {
  const doneDays = found.run?.doneDays ?? [];
  const [open, setOpen] = useState(() => {
    const next = nextDayNumber(doneDays, found.plan.dayCount);
    return days.some(({ number }) => number === next);
  });
  const read = days.filter(({ number }) => doneDays.includes(number)).length;
  return (
    <RowCard>
      <Row
        aria-expanded={open}
        title={`Days ${days[0]?.number} to ${days.at(-1)?.number}`}
        detail={`From ${days[0]?.citations[0]}${read ? ` · ${read} of ${days.length} read` : ''}`}
        trailing={<Icon glyph={open ? ChevronUp : ChevronDown} tone="quiet" size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && dayRows(found, days)}
    </RowCard>
  );
}

/** A long plan folds into months, so that day 700 is as near at hand as day 7. */
export function DayList(found: PlanAndRun) {
  const { days } = found.plan;
  if (days.length <= MOST_UNFOLDED) return <RowCard>{dayRows(found, days)}</RowCard>;
  return Array.from({ length: Math.ceil(days.length / DAYS_IN_A_FOLD) }, (_, index) => {
    const start = index * DAYS_IN_A_FOLD;
    return <Fold key={start} {...found} days={days.slice(start, start + DAYS_IN_A_FOLD)} />;
  });
}
