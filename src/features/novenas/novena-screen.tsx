import { router } from 'expo-router';

import { describeNeeds } from '../../domain/novenas/novena';
import { openDays } from '../../domain/novenas/run';
import { useToday } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LockedUnless } from '../../widgets/locked-unless';
import { ReminderRow } from '../../widgets/reminder-row';
import { AboutNovena } from './about-novena';
import { DayList } from './day-list';
import { EndRunButton } from './end-run-button';
import { NovenaPrayer } from './novena-prayer';
import { PastRuns } from './past-runs';
import { RunCard } from './run-card';
import { StartButton } from './start-button';
import { WithNovena, type NovenaAndRuns } from './with-novena';

function NovenaPage({ novena, runs, run }: NovenaAndRuns) {
  const today = useToday();
  const underWay = runs.some(({ status }) => status === 'active');
  const [open] = run ? openDays(run, today) : [];
  const about = <AboutNovena novena={novena} underWay={underWay} />;
  const start = runs.length > 0 ? 'Start again' : 'Start';
  return (
    <Screen
      parent="/devotions"
      title={novena.title}
      actions={run && <EndRunButton run={run} />}
      footer={!underWay && <StartButton devotionId={novena.id} label={start} />}
    >
      {run ? <RunCard run={run} /> : <Text variant="rubric">{describeNeeds(novena.needs)}</Text>}
      {/* Not in the footer, where a second tap would meet the day's own button and mark it. */}
      {open !== undefined && (
        <Button
          label={`Pray day ${open}`}
          onPress={() => router.navigate(`/novenas/${novena.id}/${open}`)}
        />
      )}
      {run?.status === 'active' && <ReminderRow novenaRunId={run.id} />}
      {!run && about}
      <Section title="The nine days">
        <DayList novena={novena} run={run} />
      </Section>
      <PastRuns runs={runs.filter((other) => other !== run && other.status !== 'active')} />
      <NovenaPrayer novena={novena} />
      {run && <Section title="About this novena">{about}</Section>}
    </Screen>
  );
}

export function NovenaScreen() {
  return (
    <WithNovena>
      {(found) => (
        <LockedUnless key={found.novena.id} feature="novenas" recorded={found.runs.length > 0}>
          {/* Starting or abandoning returns to the top of the page. */}
          <NovenaPage key={found.run?.id} {...found} />
        </LockedUnless>
      )}
    </WithNovena>
  );
}
