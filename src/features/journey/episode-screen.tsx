import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { AGES, type Episode, type Journey } from '../../domain/journey/episode';
import {
  useFinishEpisodeMutation,
  useNarrativeJourneyQuery,
  useUnmarkEpisodeMutation,
} from '../../state/journey';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { goBack } from '../../ui/go-back';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Found } from '../../widgets/found';
import { Passage } from '../../widgets/passage/passage';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { RecordButton } from '../../widgets/record-button';

function FinishButton({ id, done }: { id: string; done: boolean }) {
  const [finishEpisode, { isLoading, isSuccess }] = useFinishEpisodeMutation();
  const [unmark] = useUnmarkEpisodeMutation();
  const leaving = isLoading || isSuccess;

  async function finish() {
    const { error } = await finishEpisode(id);
    if (!error) goBack('/journey');
  }

  return done && !leaving ? (
    <Button kind="tinted" label="Unmark this episode" onPress={() => unmark(id)} />
  ) : (
    <RecordButton icon={Check} label="Finish this episode" disabled={leaving} onPress={finish} />
  );
}

function EpisodePage({ episode, journey }: { episode: Episode; journey: Journey }) {
  const done = journey.doneIds.includes(episode.id);
  const place = `Episode ${episode.position} of ${journey.episodes.length}`;
  return (
    <Screen
      parent="/journey"
      eyebrow={AGES.find(({ id }) => id === episode.age)?.title}
      title={episode.title}
      subtitle={done ? `${place} · Marked read` : place}
      actions={<ReadingSizeButton />}
      footer={<FinishButton id={episode.id} done={done} />}
    >
      <Card>
        <Text variant="subtitle" tone="text">
          {episode.introduction}
        </Text>
      </Card>
      {episode.citations.map((citation) => (
        <Section key={citation} title={citation}>
          <Passage citation={citation} />
        </Section>
      ))}
    </Screen>
  );
}

export function EpisodeScreen() {
  const { id } = useLocalSearchParams();
  return (
    <Found what="episode" parent="/journey" query={useNarrativeJourneyQuery()}>
      {(journey) => {
        const episode = journey.episodes.find((each) => each.id === id);
        if (!episode) return <NotFound what="episode" parent="/journey" />;
        return <EpisodePage key={episode.id} episode={episode} journey={journey} />;
      }}
    </Found>
  );
}
