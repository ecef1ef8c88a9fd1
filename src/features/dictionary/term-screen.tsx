import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';

import { TOPIC_NAMES, type Term } from '../../domain/library/dictionary';
import { useTermQuery } from '../../state/dictionary';
import { IconButton } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Found } from '../../widgets/found';
import { EntryRow } from '../../widgets/index-screen/entry-row';

function Definition({ term, topic, aliases, definition, seeAlso }: Term) {
  return (
    <Screen
      parent="/dictionary"
      eyebrow={TOPIC_NAMES[topic]}
      title={term}
      subtitle={aliases.length > 0 ? `Also: ${aliases.join(' · ')}` : undefined}
      // One step back, however many links were followed.
      actions={
        <IconButton
          label="Look up another word"
          icon={Search}
          onPress={() => router.dismissTo('/dictionary')}
        />
      }
    >
      <Text variant="reading" selectable>
        {definition}
      </Text>
      {seeAlso.length > 0 && (
        <Section title="See also">
          <RowCard>
            {seeAlso.map((entry) => (
              <EntryRow key={entry.id} shelf="dictionary" entry={entry} />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}

export function TermScreen() {
  return (
    <Found what="term" parent="/dictionary" query={useTermQuery(String(useLocalSearchParams().id))}>
      {(term) => <Definition {...term} />}
    </Found>
  );
}
