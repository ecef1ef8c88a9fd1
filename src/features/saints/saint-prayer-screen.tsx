import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { StyleSheet } from 'react-native';

import { titledName, type Saint } from '../../domain/library/saint';
import { useLogPrayerMutation } from '../../state/prayer-sessions';
import { useSaintQuery } from '../../state/saints';
import { Divider, RowCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Line } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Found } from '../../widgets/found';
import { RecordButton } from '../../widgets/record-button';
import { usePrayerTime } from '../../widgets/use-prayer-time';

function PrayedButton({ saintId }: { saintId: string }) {
  const readTime = usePrayerTime();
  const [logPrayer, { isSuccess }] = useLogPrayerMutation();
  if (isSuccess) {
    return (
      <Line role="alert" gap={8} style={styles.recorded}>
        <Icon glyph={Check} tone="accent" />
        <Text variant="label" tone="accent" style={styles.words}>
          Your prayer is recorded.
        </Text>
      </Line>
    );
  }
  return (
    <RecordButton
      label="I have prayed this"
      onPress={() => logPrayer({ ...readTime(), kind: 'other', refId: `saint:${saintId}` })}
    />
  );
}

function SaintPrayer({ saint }: { saint: Saint }) {
  return (
    <Screen
      parent={`/saints/${saint.id}`}
      eyebrow="Prayer"
      title={titledName(saint)}
      footer={<PrayedButton saintId={saint.id} />}
    >
      <Text variant="reading" selectable style={styles.prayer}>
        {saint.prayer}
      </Text>
      <Divider />
      <Text variant="small" centred>
        Written for this app.
      </Text>
      {saint.novenas.length > 0 && (
        <Section title="Pray for nine days">
          <RowCard>
            {saint.novenas.map(({ id, title }) => (
              <Row
                key={id}
                icon={Flame}
                title={title}
                onPress={() => router.navigate(`/novenas/${id}`)}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}

export function SaintPrayerScreen() {
  return (
    <Found what="saint" parent="/saints" query={useSaintQuery(String(useLocalSearchParams().id))}>
      {(saint) => <SaintPrayer key={saint.id} saint={saint} />}
    </Found>
  );
}

const styles = StyleSheet.create({
  prayer: { marginVertical: 8 },
  recorded: { minHeight: 50, justifyContent: 'center' },
  words: { flexShrink: 1 },
});
