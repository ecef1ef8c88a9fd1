import type { Novena } from '../../domain/novenas/novena';
import { provenance } from '../../domain/prayer/prayer';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

/** The prayer that is said on all nine days. */
export function NovenaPrayer({ novena }: { novena: Novena }) {
  return (
    <Section title="The novena prayer">
      <Text variant="reading" selectable>
        {novena.prayer}
      </Text>
      <Text variant="small">{provenance({ source: novena.prayerSource, note: null })}</Text>
    </Section>
  );
}
