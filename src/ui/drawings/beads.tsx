import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { BeadKind } from '../../domain/prayer/bead-order';
import { useTheme } from '../theme';
import { BEADS_WIDTH, layOutBeads, LOOP_RADIUS, outlineOf, type BeadSpot } from './beads-shape';

const HALO = 6;

interface BeadProps {
  spot: BeadSpot;
  lit: boolean;
  strokeWidth: number;
}

const Bead = memo(function Bead({ spot, lit, strokeWidth }: BeadProps) {
  const { gilt, page, outline } = useTheme().colours;
  if (spot.kind === 'gap') return null;
  return (
    <>
      <Path
        d={outlineOf(spot)}
        fill={lit ? gilt : page}
        stroke={lit ? gilt : outline}
        strokeWidth={lit ? 1 : strokeWidth}
      />
      {spot.kind === 'medal' && (
        <Path
          d={outlineOf({ ...spot, kind: 'cross', radius: spot.radius * 0.56 })}
          fill={lit ? page : outline}
        />
      )}
    </>
  );
});

/** Round a bead, or on the chain between two. */
function Halo({ spots, at }: { spots: BeadSpot[]; at: number }) {
  const { gilt, liturgical } = useTheme().colours;
  const from = spots[Math.floor(at)];
  const to = spots[Math.ceil(at)] ?? spots.find(({ kind }) => kind === 'centre');
  if (!from || !to) return null;
  return (
    <Circle
      cx={(from.x + to.x) / 2}
      cy={(from.y + to.y) / 2}
      r={from === to ? from.radius + HALO : HALO + 2}
      fill={gilt}
      fillOpacity={0.28}
      stroke={liturgical.white}
    />
  );
}

interface Props {
  beads: readonly BeadKind[];
  width: number;
  /** Which have been prayed. All are gold without it. */
  lit?: readonly boolean[];
  /** The bead in the fingers. A half is the chain after it. */
  current?: number;
}

/** Any rosary or chaplet. Whoever draws it gives the place in words. */
export function Beads({ beads, width, lit, current }: Props) {
  const { outline } = useTheme().colours;
  const { spots, height } = useMemo(() => layOutBeads(beads), [beads]);
  const middle = BEADS_WIDTH / 2;
  // A hairline would vanish in a small drawing.
  const strokeWidth = Math.sqrt(BEADS_WIDTH / width);
  const chain = { fill: 'none', stroke: outline, strokeWidth, strokeOpacity: 0.55 };
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * height) / BEADS_WIDTH}
        viewBox={`0 0 ${BEADS_WIDTH} ${height}`}
      >
        <Circle cx={middle} cy={middle} r={LOOP_RADIUS} {...chain} />
        <Path d={`M${middle} ${middle + LOOP_RADIUS}V${spots[0]?.y}`} {...chain} />
        {spots.map((spot, index) => (
          <Bead key={index} spot={spot} lit={lit?.[index] ?? true} strokeWidth={strokeWidth} />
        ))}
        {current !== undefined && <Halo spots={spots} at={current} />}
      </Svg>
    </View>
  );
}
