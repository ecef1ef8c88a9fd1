import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { formatFeast, type Saint } from '../../domain/library/saint';
import { useSaintQuery } from '../../state/saints';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Line } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Found } from '../../widgets/found';
import { ReadingSizeButton } from '../../widgets/reading-size';

function Fact({ name, value }: { name: string; value: string | null }) {
  if (!value) return null;
  return (
    <Column accessible gap={2} style={styles.fact}>
      <Text variant="eyebrow">{name}</Text>
      <Text>{value}</Text>
    </Column>
  );
}

function Life({ saint }: { saint: Saint }) {
  return (
    <Screen
      parent="/saints"
      eyebrow={saint.title ?? undefined}
      title={saint.name}
      subtitle={saint.years ? `${saint.role} · ${saint.years}` : saint.role}
      actions={<ReadingSizeButton />}
      footer={<Button label="Pray" onPress={() => router.navigate(`/saints/${saint.id}/pray`)} />}
    >
      <Card style={styles.facts}>
        <Line wrap style={styles.pair}>
          <Fact name="Feast day" value={formatFeast(saint)} />
          <Fact name="Place" value={saint.place} />
        </Line>
        {saint.patronage.length > 0 && (
          <Line>
            <Fact name="Patron of" value={saint.patronage.join(', ')} />
          </Line>
        )}
      </Card>
      {saint.bio.map((paragraph) => (
        <Text key={paragraph} variant="reading" selectable>
          {paragraph}
        </Text>
      ))}
      {saint.aliases.length > 0 && (
        <Text variant="rubric">Also called {saint.aliases.join(', ')}.</Text>
      )}
    </Screen>
  );
}

export function SaintScreen() {
  return (
    <Found what="saint" parent="/saints" query={useSaintQuery(String(useLocalSearchParams().id))}>
      {(saint) => <Life saint={saint} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 12, marginVertical: 4 },
  pair: { alignItems: 'flex-start' },
  fact: { flexGrow: 1, flexShrink: 1 },
});
