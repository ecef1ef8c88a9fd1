import { router, useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';

import type { NovenaDay } from '../../domain/novenas/novena';
import { prayedOn } from '../../domain/novenas/run';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { LockedUnless } from '../../widgets/locked-unless';
import { Passage } from '../../widgets/passage/passage';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { useStayAwake } from '../../widgets/use-stay-awake';
import { DayFooter } from './day-footer';
import { NovenaPrayer } from './novena-prayer';
import { UndoButton } from './undo-button';
import { WithNovena, type NovenaAndRuns } from './with-novena';

const AWAKE_SECONDS = 10 * 60;

function DayPage({ novena, run, day }: Omit<NovenaAndRuns, 'runs'> & { day: NovenaDay }) {
  const page = `/novenas/${novena.id}`;
  useStayAwake(0, AWAKE_SECONDS);
  return (
    <Screen
      parent={page}
      eyebrow={novena.title}
      title={day.theme}
      subtitle={`Day ${day.number} of 9`}
      actions={
        <>
          {run && <UndoButton run={run} dayNumber={day.number} />}
          <IconButton label="All the days" icon={List} onPress={() => router.dismissTo(page)} />
          <ReadingSizeButton />
        </>
      }
      footer={<DayFooter devotionId={novena.id} dayNumber={day.number} run={run} />}
    >
      {!run && day.number === 1 && (
        <Text variant="caption">Marking this day starts the novena.</Text>
      )}
      <Text variant="rubric">Make the Sign of the Cross, and call your intention to mind.</Text>
      {run?.intention ? (
        <Card>
          <Text variant="eyebrow" level={2}>
            Your intention
          </Text>
          <Text variant="reading">{run.intention}</Text>
        </Card>
      ) : null}
      <Section title={day.citation}>
        <Passage citation={day.citation} />
      </Section>
      <Section title="Meditation">
        <Text variant="reading" selectable>
          {day.meditation}
        </Text>
        <Text variant="rubric">Stay a moment in silence.</Text>
      </Section>
      <Section title="Prayer of the day">
        <Text variant="reading" selectable>
          {day.prayer}
        </Text>
      </Section>
      <NovenaPrayer novena={novena} />
    </Screen>
  );
}

export function NovenaDayScreen() {
  const { day: asked } = useLocalSearchParams();
  return (
    <WithNovena>
      {({ novena, run }) => {
        const day = novena.days.find(({ number }) => String(number) === asked);
        if (!day) return <NotFound what="day" parent={`/novenas/${novena.id}`} />;
        const recorded = Boolean(run && prayedOn(run, day.number));
        return (
          <LockedUnless key={`${novena.id}/${day.number}`} feature="novenas" recorded={recorded}>
            <DayPage novena={novena} run={run} day={day} />
          </LockedUnless>
        );
      }}
    </WithNovena>
  );
}
