import { router } from 'expo-router';
import { useState } from 'react';

import { describeRun, type NovenaRun } from '../../domain/novenas/run';
import { useToday } from '../../state/hooks';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { runQuery } from './with-novena';

const AT_FIRST = 5;
const AT_A_TIME = 20;

export function PastRuns({ runs }: { runs: NovenaRun[] }) {
  const today = useToday();
  const [count, setCount] = useState(AT_FIRST);
  if (runs.length === 0) return null;
  return (
    <Section title="Prayed before">
      <RowCard>
        {runs.slice(0, count).map((run) => (
          <Row
            key={run.id}
            title={describeRun(run, today)}
            detail={run.intention || `${run.prayed.length} of 9 days prayed`}
            onPress={() => router.push(`/novenas/${run.devotionId}${runQuery(run)}`)}
          />
        ))}
        {runs.length > count && (
          <Button kind="plain" label="Show earlier" onPress={() => setCount(count + AT_A_TIME)} />
        )}
      </RowCard>
    </Section>
  );
}
