import { ScrollView } from 'react-native';

import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { ScreenTitle, useScreenStyles } from '../../ui/screen';
import { Section } from '../../ui/section';

const EXAMPLES = [
  ['living water', 'Words, in any order'],
  ['“full of grace”', 'An exact phrase, in quotation marks'],
  ['John 3:16', 'A citation leads to the passage'],
  ['Elijah', 'Today’s names find the older spellings'],
  ['St. Thérèse', 'A saint, by name or patronage'],
] as const;

export function Examples({ onChoose }: { onChoose: (typed: string) => void }) {
  const styles = useScreenStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.spaced]}
    >
      <ScreenTitle
        title="Search"
        subtitle="The Bible and its commentaries, the saints, the dictionary and the devotions."
      />
      <Section title="For example">
        <RowCard>
          {EXAMPLES.map(([typed, detail]) => (
            <Row key={typed} title={typed} detail={detail} onPress={() => onChoose(typed)} />
          ))}
        </RowCard>
      </Section>
    </ScrollView>
  );
}
