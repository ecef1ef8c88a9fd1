import { provenance, type Prayer } from '../../domain/prayer/prayer';
import { Divider } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MakeHabit } from '../../widgets/make-habit';

/** What stands under a prayer: where its words come from, and a way to keep it up. */
export function Colophon({ prayer }: { prayer: Prayer }) {
  return (
    <Column style={{ marginTop: 16 }}>
      <Divider />
      <Text variant="small" centred>
        {provenance(prayer)}
      </Text>
      <MakeHabit name={prayer.title} link={`prayer:${prayer.id}`} />
    </Column>
  );
}
