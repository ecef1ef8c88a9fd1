import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AGES, countDone, nextEpisode, type Journey } from '../../domain/journey/episode';
import { useNarrativeJourneyQuery } from '../../state/journey';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/use-text-scale';
import { Loaded } from '../../widgets/loaded';
import { AgeStage } from './age-stage';
import { courseOf } from './drawing/course';
import { JourneyEnd } from './journey-end';

function JourneyPath({ journey }: { journey: Journey }) {
  const textScale = useTextScale();
  const [width, setWidth] = useState(0);
  return (
    // A screen under another has no width in a browser, and must keep its place all the same.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {width > 0 && (
        <>
          {AGES.map((age, index) => (
            <AgeStage
              key={age.id}
              age={age}
              journey={journey}
              course={courseOf(width, textScale, index % 2 === 0)}
            />
          ))}
          <JourneyEnd />
        </>
      )}
    </View>
  );
}

function Tally({ journey }: { journey: Journey }) {
  const [read, all] = [countDone(journey), journey.episodes.length];
  return (
    <Column gap={6}>
      <ProgressBar label="Episodes read" fraction={read / all} />
      <Text variant="caption">
        {read} of {all} episodes read, counted apart from the Atlas
      </Text>
    </Column>
  );
}

export function JourneyScreen() {
  const query = useNarrativeJourneyQuery();
  const next = query.currentData && nextEpisode(query.currentData);
  return (
    <Screen
      parent="/bible"
      title="Narrative Journey"
      subtitle="The one story, from Creation to Pentecost"
      footer={
        next && (
          <Button
            label={`${next.position === 1 ? 'Begin' : 'Continue'}: ${next.title}`}
            onPress={() => router.push(`/journey/${next.id}`)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(journey) => (
          <>
            <Tally journey={journey} />
            <JourneyPath journey={journey} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
