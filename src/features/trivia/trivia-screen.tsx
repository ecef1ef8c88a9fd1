import { useAttemptsQuery } from '../../state/trivia';
import { Divider } from '../../ui/card';
import { ListScreen } from '../../ui/list-screen';
import { Section } from '../../ui/section';
import { Loaded } from '../../widgets/loaded';
import { NewQuiz } from './new-quiz';
import { AttemptRow, ScoreSummary } from './score-history';

export function TriviaScreen() {
  const attempts = useAttemptsQuery();
  return (
    <ListScreen
      parent="/library"
      title="Bible Trivia"
      subtitle="Ten questions, each with its verse"
      list={{
        data: attempts.currentData,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <AttemptRow {...item} />,
        ItemSeparatorComponent: Divider,
      }}
    >
      <NewQuiz />
      <Section title="Score history">
        <Loaded query={attempts}>{(all) => <ScoreSummary attempts={all} />}</Loaded>
      </Section>
    </ListScreen>
  );
}
