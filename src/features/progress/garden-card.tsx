import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import type { Garden } from '../../data/progress/garden';
import { formatDate } from '../../domain/day-format';
import { formatCount, plural } from '../../domain/plural';
import { SPECIES_NAMES, speciesOf, whatEarned, type Plant } from '../../domain/progress/garden';
import { usePlantTitles } from '../../state/progress';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { PLOTS } from '../../ui/drawings/garden';
import { PlantDrawing } from '../../ui/drawings/plant';
import type { SwayProps } from '../../ui/drawings/still';
import { Column, Line } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { GardenBed } from './garden-bed';
import { Pager } from './pager';

const BED = PLOTS.length;

const planted = (plant: Plant) =>
  `${SPECIES_NAMES[speciesOf(plant)]}, planted ${formatDate(plant.day)}`;

export function GardenCard({
  plants,
  chaptersToNext,
  Sway,
}: Garden & { Sway: ComponentType<SwayProps> }) {
  const titles = usePlantTitles(plants);
  const [listed, setListed] = useState(false);
  const [bedsBack, setBedsBack] = useState(0);
  const [touched, setTouched] = useState<number | null>(null);
  // Beds are counted from the newest plant, so that the first one seen is always full.
  const back = Math.min(bedsBack, Math.max(0, Math.ceil(plants.length / BED) - 1));
  const to = plants.length - back * BED;
  const from = Math.max(0, to - BED);
  const chosen = touched !== null && touched >= from && touched < to ? touched : null;

  function row(index: number) {
    const plant = plants[index];
    if (!plant) return null;
    const drawing = <PlantDrawing species={speciesOf(plant)} variety={index} scale={0.56} />;
    return (
      <Row
        key={index}
        title={whatEarned(plant, titles)}
        detail={planted(plant)}
        leading={drawing}
      />
    );
  }

  return (
    <Card>
      <Line wrap gap={4} style={{ justifyContent: 'space-between' }}>
        <Column gap={4} style={{ flexShrink: 1 }}>
          <Text variant="heading" level={2}>
            Faith Garden
          </Text>
          <Text variant="control" tone="accent">
            {to > 0 ? plural(plants.length, 'plant') : 'Ready for its first plant'}
          </Text>
        </Column>
        {to > 0 && (
          <Button
            kind="tinted"
            label={listed ? 'Garden' : 'List'}
            aria-label={listed ? 'Show garden' : 'Show list'}
            onPress={() => setListed(!listed)}
          />
        )}
      </Line>
      {listed ? (
        <View>{Array.from({ length: to - from }, (_, place) => row(to - 1 - place))}</View>
      ) : (
        <>
          <GardenBed
            {...{ plants, from, to, chosen, Sway }}
            onChoose={(index) => setTouched(index === chosen ? null : index)}
            nameOf={(plant) => `${whatEarned(plant, titles)}. ${planted(plant)}`}
          />
          <View aria-live="polite">
            {chosen === null
              ? to > 0 && (
                  <Text variant="rubric" centred>
                    Touch a plant to see what earned it.
                  </Text>
                )
              : row(chosen)}
          </View>
        </>
      )}
      {plants.length > BED && (
        <Pager
          noun="plants"
          detail={
            to > 1 ? `Plants ${formatCount(from + 1)} to ${formatCount(to)}` : 'The first plant'
          }
          onEarlier={from > 0 && (() => setBedsBack(back + 1))}
          onLater={back > 0 && (() => setBedsBack(back - 1))}
        />
      )}
      <Text variant="caption">
        A novena plants a rose, and a reading plan an olive tree. Every ten new chapters plant
        wheat, an iris or a lily: the next is {plural(chaptersToNext, 'chapter')} away.
      </Text>
    </Card>
  );
}
