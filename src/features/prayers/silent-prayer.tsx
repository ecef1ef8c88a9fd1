import { useState } from 'react';

import type { Prayer } from '../../domain/prayer/prayer';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/choices';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Paragraphs } from '../../widgets/prayer-text';
import { Colophon } from './colophon';
import { FavouriteButton } from './favourite-button';
import { Silence } from './silence';

const LENGTHS = [2, 5, 10, 15, 20, 30, 45, 60];

export function SilentPrayer({ prayer }: { prayer: Prayer }) {
  const [minutes, setMinutes] = useState(10);
  const [hasBegun, setBegun] = useState(false);

  if (hasBegun) return <Silence prayer={prayer} length={minutes * 60} />;
  return (
    <Screen
      parent="/prayers"
      title={prayer.title}
      subtitle={prayer.summary}
      actions={<FavouriteButton prayerId={prayer.id} />}
      footer={<Button label="Begin" onPress={() => setBegun(true)} />}
    >
      <Paragraphs paragraphs={prayer.wording.english} />
      <Section title="How long">
        <Choices
          label="How long"
          options={LENGTHS.map((value) => ({ value, label: `${value} min` }))}
          value={minutes}
          onChange={setMinutes}
        />
        <Text variant="caption">
          Leave this screen open, and your phone will vibrate when the time is up. It makes no
          sound.
        </Text>
      </Section>
      <Colophon prayer={prayer} />
    </Screen>
  );
}
