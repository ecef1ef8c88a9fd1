import { router } from 'expo-router';

import { openingWords } from '../../domain/mercy/confession';
import { markedIn, type Category } from '../../domain/mercy/examination';
import { useToday } from '../../state/hooks';
import {
  useExamination,
  useExaminationCategoriesQuery,
  useLastConfessionQuery,
} from '../../state/mercy';
import { Button } from '../../ui/button';
import { LargeType } from '../../ui/large-type';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { PrayerText } from '../../widgets/prayer-text';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { useStayAwake } from '../../widgets/use-stay-awake';
import { Keeping } from './keeping';
import { Spoken } from './spoken';
import { WentToConfession } from './went-to-confession';

const AWAKE_SECONDS = 15 * 60;

function Sins({ categories }: { categories: Category[] }) {
  const { marked } = useExamination();
  const prompts = categories.flatMap((category) => markedIn(category, marked));
  if (prompts.length === 0) {
    return (
      <>
        <Text variant="rubric">Nothing is ticked. You can speak in your own words.</Text>
        <Button
          kind="tinted"
          label="Examine my conscience"
          onPress={() => router.dismissTo('/mercy/examination')}
        />
      </>
    );
  }
  return (
    <>
      <Text variant="rubric">
        Say the part that is true of you and, if it is grave, about how often.
      </Text>
      {prompts.map(({ id, text }) => (
        <Spoken key={id}>
          <Text variant="reading">{text}</Text>
        </Spoken>
      ))}
    </>
  );
}

export function SummaryScreen() {
  const last = useLastConfessionQuery().currentData;
  const today = useToday();
  useStayAwake(0, AWAKE_SECONDS);
  return (
    <Screen parent="/mercy" title="In the confessional" actions={<ReadingSizeButton />}>
      <LargeType>
        <Section title="After the Sign of the Cross">
          <Text variant="reading">{openingWords(last?.day, today)}</Text>
          {last === null && <Text variant="rubric">Or say that this is your first.</Text>}
        </Section>
        <Section title="Your sins">
          <Loaded query={useExaminationCategoriesQuery()}>
            {(categories) => <Sins categories={categories} />}
          </Loaded>
          <Text variant="reading">For these and all my sins I am truly sorry.</Text>
        </Section>
        <Section title="Act of Contrition">
          <Text variant="rubric">When the priest has given you a penance.</Text>
          <PrayerText id="act-of-contrition" />
        </Section>
        <Section title="Absolution">
          <Text variant="rubric">Make the Sign of the Cross as he absolves you.</Text>
          <Text variant="reading">Amen.</Text>
        </Section>
      </LargeType>
      <WentToConfession kind="filled" onRecorded={() => router.dismissTo('/mercy')} />
      <Keeping />
    </Screen>
  );
}
