import { router } from 'expo-router';

import { markedIn, STATE_IDS, STATES_OF_LIFE, type Category } from '../../domain/mercy/examination';
import { useExamination } from '../../state/mercy';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Chip } from '../../ui/choices';
import { Line } from '../../ui/layout';
import { Row } from '../../ui/row';
import { ScreenTitle } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Keeping } from './keeping';
import { Spoken } from './spoken';

interface Props {
  categories: Category[];
  onOpen: (category: Category) => void;
}

export function ContentsPage({ categories, onOpen }: Props) {
  const { states, marked, toggleState } = useExamination();
  return (
    <>
      <ScreenTitle title="Examination of conscience" />
      <Spoken>
        <Text variant="reading">
          Holy Spirit, show me my life as you see it, with truth and with love. Help me to be sorry,
          and not afraid.
        </Text>
      </Spoken>
      <Text tone="quiet">
        Tick what you knowingly and freely did since your last confession. Not everything here is
        grave. Once through is enough, and if you tend to be anxious, leave out whatever you are
        unsure of.
      </Text>
      <Section title="Choose any that describe you">
        <Line role="group" aria-label="State of life" wrap gap={8}>
          {STATE_IDS.map((state) => (
            <Chip
              key={state}
              role="checkbox"
              label={STATES_OF_LIFE[state]}
              checked={states.includes(state)}
              onPress={() => toggleState(state)}
            />
          ))}
        </Line>
      </Section>
      <Section title="The parts">
        <RowCard>
          {categories.map((category) => {
            const count = markedIn(category, marked).length;
            return (
              <Row
                key={category.id}
                title={category.title}
                detail={count > 0 ? `${count} ticked` : null}
                onPress={() => onOpen(category)}
              />
            );
          })}
        </RowCard>
      </Section>
      {marked.length > 0 && (
        <Button
          kind="tinted"
          label="See my list"
          onPress={() => router.navigate('/mercy/summary')}
        />
      )}
      <Keeping />
    </>
  );
}
