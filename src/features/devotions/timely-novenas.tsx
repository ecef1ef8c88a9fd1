import { useState } from 'react';

import { formatMonthDay } from '../../domain/day-format';
import { onDay } from '../../domain/novenas/run';
import { useNovenasStartingSoon } from '../../state/devotions';
import { useToday } from '../../state/hooks';
import { useNovenasUnderWayQuery } from '../../state/novenas-under-way';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { NovenasToday } from '../../widgets/novenas-today';
import { DevotionRow } from './devotion-row';

const NEAREST = 3;

/** The novenas under way, and those to begin soon in order to end on the eve of their feast. */
export function TimelyNovenas() {
  const today = useToday();
  const [unfolded, setUnfolded] = useState(false);
  const underWay = useNovenasUnderWayQuery().currentData ?? [];
  const soon = (useNovenasStartingSoon().currentData ?? []).filter(({ id }) =>
    underWay.every(({ run }) => run.devotionId !== id),
  );
  const shown = unfolded || soon.length <= NEAREST + 1 ? soon : soon.slice(0, NEAREST);
  return (
    <>
      {underWay.length > 0 && (
        <Section title="Under way">
          <NovenasToday />
        </Section>
      )}
      {soon.length > 0 && (
        <Section title="Starting soon">
          <RowCard>
            {shown.map(({ id, title, begin, feast }) => (
              <DevotionRow
                key={id}
                kind="novena"
                id={id}
                title={title}
                detail={`Begin ${onDay(begin, today)} · Feast ${formatMonthDay(feast)}`}
              />
            ))}
            {shown.length < soon.length && (
              <Button
                kind="plain"
                label={`Show ${soon.length - shown.length} more`}
                onPress={() => setUnfolded(true)}
              />
            )}
          </RowCard>
        </Section>
      )}
    </>
  );
}
