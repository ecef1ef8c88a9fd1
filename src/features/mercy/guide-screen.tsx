import { router } from 'expo-router';

import type { Guidance } from '../../domain/mercy/examination';
import { useConfessionGuidanceQuery } from '../../state/mercy';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { PrayerText } from '../../widgets/prayer-text';
import { Spoken } from './spoken';

function Step({ step: { title, text, say, prayer }, number }: { step: Guidance; number: number }) {
  return (
    <Column gap={8} style={{ marginTop: 14 }}>
      <Column gap={2}>
        <Text variant="eyebrow">Step {number}</Text>
        <Text variant="heading" level={2}>
          {title}
        </Text>
      </Column>
      <Text>{text}</Text>
      {(say ?? prayer) ? (
        <Spoken>
          {say ? <Text variant="reading">{say}</Text> : null}
          {prayer ? <PrayerText id={prayer} /> : null}
        </Spoken>
      ) : null}
    </Column>
  );
}

function Guide({ guidance }: { guidance: Guidance[] }) {
  const only = (wanted: Guidance['kind']) => guidance.filter(({ kind }) => kind === wanted);
  return (
    <>
      {only('step').map((step, index) => (
        <Step key={step.id} step={step} number={index + 1} />
      ))}
      <Section title="If you are worried">
        {only('worry').map(({ id, title, text }) => (
          <Card key={id}>
            <Text variant="heading" level={3}>
              {title}
            </Text>
            <Text>{text}</Text>
          </Card>
        ))}
      </Section>
      <Button label="Examine my conscience" onPress={() => router.navigate('/mercy/examination')} />
    </>
  );
}

export function GuideScreen() {
  return (
    <Screen
      parent="/mercy"
      title="How to go to confession"
      subtitle="You do not need to remember how. The priest will help you."
    >
      <Loaded query={useConfessionGuidanceQuery()}>
        {(guidance) => <Guide guidance={guidance} />}
      </Loaded>
    </Screen>
  );
}
