import { useMemo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { speciesOf, type Plant } from '../../domain/progress/garden';
import { GARDEN, GardenGround, PLOTS } from '../../ui/drawings/garden';
import { PLANT, PlantDrawing } from '../../ui/drawings/plant';
import type { SwayProps } from '../../ui/drawings/still';
import { makeStyles, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWidth } from './use-width';

interface Props {
  plants: Plant[];
  /** The bed holds the plants from this index up to, but not including, `to`. */
  from: number;
  to: number;
  chosen: number | null;
  onChoose: (index: number) => void;
  nameOf: (plant: Plant) => string;
  Sway: ComponentType<SwayProps>;
}

export function GardenBed({ plants, from, to, chosen, onChoose, nameOf, Sway }: Props) {
  const styles = useStyles();
  const { dark } = useTheme();
  const { width, onLayout } = useWidth();
  const unit = width / GARDEN.width;
  const distant = useMemo(
    () => [...plants.slice(0, from), ...plants.slice(to)].map(speciesOf),
    [plants, from, to],
  );
  const side = GARDEN.plot * unit;
  const backToFront = PLOTS.slice(0, to - from)
    .map(([x, y], plot) => ({ x, y, index: from + plot }))
    .sort((one, other) => one.y - other.y || one.x - other.x);

  return (
    <View style={styles.garden} onLayout={onLayout}>
      <View style={StyleSheet.absoluteFill}>
        <GardenGround distant={distant} planted={to - from} dark={dark} />
      </View>
      {backToFront.map(({ x, y, index }) => {
        const plant = plants[index];
        if (!plant || !unit) return null;
        // Nearer plants are larger.
        const scale = (0.58 + (0.56 * y) / GARDEN.height) * unit;
        return (
          <Touchable
            key={index}
            aria-label={nameOf(plant)}
            onPress={() => onChoose(index)}
            style={[
              styles.plot,
              { left: x * unit - side / 2, top: y * unit - side, width: side, height: side },
            ]}
          >
            {index === chosen && <View style={styles.halo} />}
            <Sway rootedAt={side / 2} degrees={3} delayMs={x * 2}>
              <View style={[styles.plant, { left: (side - PLANT.width * scale) / 2 }]}>
                <PlantDrawing species={speciesOf(plant)} variety={index} scale={scale} />
              </View>
            </Sway>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  garden: { aspectRatio: GARDEN.width / GARDEN.height, marginHorizontal: -16, marginVertical: 6 },
  plot: { position: 'absolute' },
  plant: { position: 'absolute', bottom: 0 },
  halo: {
    position: 'absolute',
    left: '-22%',
    bottom: '-8%',
    width: '144%',
    height: '144%',
    borderRadius: 999,
    borderWidth: 1.5,
    borderColor: colours.liturgical.white,
    backgroundColor: `${colours.highlight}CC`,
    pointerEvents: 'none',
  },
}));
