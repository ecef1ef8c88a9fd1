import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Mass } from '../../domain/liturgy/mass';
import { Button } from '../../ui/button';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { InColour } from '../../widgets/liturgy/in-colour';
import { MassChoice } from '../../widgets/liturgy/mass-choice';
import { ReadingSection } from '../../widgets/liturgy/reading-section';
import { OutsideCalendar } from '../../widgets/outside-calendar';
import { SeasonLine } from '../../widgets/season-line';
import { FinishReadings } from './finish-readings';

export type Place = ComponentRef<typeof View>;

interface Props {
  masses: Mass[];
  onSkipTo: (place: Place) => void;
  /** Stands above the choice of Mass. */
  children?: ReactNode;
}

export function MassReadings({ masses, onSkipTo, children }: Props) {
  const [massId, chooseMass] = useState<string>();
  const gospel = useRef<Place>(null);
  const mass = masses.find(({ id }) => id === massId) ?? masses[0];
  if (!mass) return <OutsideCalendar />;
  return (
    <InColour colour={mass.colour}>
      <Line wrap gap={0} style={styles.byline}>
        <View style={styles.season}>
          <SeasonLine {...mass} />
        </View>
        <Button
          kind="plain"
          icon={ArrowDown}
          label="To the Gospel"
          style={styles.skip}
          onPress={() => gospel.current && onSkipTo(gospel.current)}
        />
      </Line>
      {children}
      <MassChoice masses={masses} value={mass.id} onChange={chooseMass} />
      {masses.length === 1 && mass.season === 'triduum' && (
        <Text variant="heading">{mass.title}</Text>
      )}
      <Column key={mass.id} gap={20}>
        {mass.readings.map((reading, index) => (
          <View
            key={index}
            ref={reading.kind === 'gospel' ? gospel : null}
            collapsable={false}
            tabIndex={-1}
          >
            <ReadingSection reading={reading} />
          </View>
        ))}
        <Text variant="rubric">
          This is the Douay-Rheims. The translation read at Mass is a different one.
        </Text>
        <FinishReadings />
      </Column>
    </InColour>
  );
}

const styles = StyleSheet.create({
  byline: { marginVertical: -8 },
  season: { flexGrow: 1, flexBasis: 200, paddingVertical: 4 },
  skip: { gap: 4, paddingHorizontal: 0 },
});
