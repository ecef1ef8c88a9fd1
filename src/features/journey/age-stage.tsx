import { useState } from 'react';
import { View } from 'react-native';

import { nextEpisode, type Age, type Journey } from '../../domain/journey/episode';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CARD_RADIUS, useTheme } from '../../ui/theme';
import { LEAD, ROW_HEIGHT, type Course } from './drawing/course';
import { EMBLEMS } from './drawing/emblems';
import { Landscape } from './drawing/landscape';
import { Road } from './drawing/road';
import { Milestone } from './milestone';

/** One age: its picture, and the road that winds on from it past each episode. */
export function AgeStage({ age, journey, course }: { age: Age; journey: Journey; course: Course }) {
  const { colours } = useTheme();
  const [measured, setMeasured] = useState<Record<string, number>>({});
  const { colour } = EMBLEMS[age.id];
  const episodes = journey.episodes.filter((episode) => episode.age === age.id);
  const heightOf = (id: string) => measured[id] ?? ROW_HEIGHT;

  const nextId = nextEpisode(journey)?.id;
  const done = episodes.map(({ id }) => journey.doneIds.includes(id));
  const reached = episodes.map(({ id }, index) => done[index] || id === nextId);
  return (
    <View>
      <View
        style={{
          backgroundColor: colours.washes[colour],
          borderRadius: CARD_RADIUS,
          overflow: 'hidden',
        }}
      >
        <Column gap={2} style={{ padding: 16, paddingBottom: 4 }}>
          <Text variant="heading" level={2} centred>
            {age.title}
          </Text>
          <Text variant="rubric" centred>
            {age.summary}
          </Text>
        </Column>
        <Landscape age={age} course={course} walked={reached[0] ?? false} />
      </View>
      <View style={{ paddingVertical: LEAD }}>
        <Road
          course={course}
          colour={colour}
          rowHeights={episodes.map(({ id }) => heightOf(id))}
          walked={[...reached, ...done.slice(-1)]}
        />
        {episodes.map((episode, index) => (
          <Milestone
            key={episode.id}
            episode={episode}
            standing={done[index] ? 'read' : episode.id === nextId ? 'next' : 'unread'}
            course={course}
            step={index + 1}
            onHeight={(height) => {
              if (height === heightOf(episode.id)) return;
              setMeasured((others) => ({ ...others, [episode.id]: height }));
            }}
          />
        ))}
      </View>
    </View>
  );
}
