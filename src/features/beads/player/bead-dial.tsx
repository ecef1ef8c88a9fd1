import { useMemo, type ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Step } from '../../../domain/prayer/steps';
import { Beads } from '../../../ui/drawings/beads';
import { BEADS_WIDTH, layOutBeads } from '../../../ui/drawings/beads-shape';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { PAGE_MARGIN, useTheme } from '../../../ui/theme';
import { useTextScale } from '../../../ui/use-text-scale';

const BARS_HEIGHT = 124;
/** The height that the Our Father needs, for each point of its type. */
const WORDS_HEIGHT = 16;
/** The narrowest loop that holds a mystery's name. */
const NARROWEST = 224;
const SMALL = 84;

/** How wide the beads may be and still leave room for the words. */
function useRoom(drawingHeight: number) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { readingSize } = useTheme();
  const scale = useTextScale();
  const spare = height - top - bottom - BARS_HEIGHT - WORDS_HEIGHT * readingSize * scale;
  const room = Math.min(
    BEADS_WIDTH,
    width - 2 * PAGE_MARGIN,
    (spare * BEADS_WIDTH) / drawingHeight,
  );
  return room >= NARROWEST * scale ? Math.floor(room) : null;
}

interface Props extends Omit<ComponentProps<typeof Beads>, 'width'> {
  caption: Pick<Step, 'eyebrow' | 'title' | 'counter'>;
  /** The words need most of the screen. */
  makeRoom?: boolean;
}

/** The beads with the place written inside their loop, or beside them where room is short. */
export function BeadDial({ caption, makeRoom, ...drawing }: Props) {
  const room = useRoom(useMemo(() => layOutBeads(drawing.beads).height, [drawing.beads]));
  const width = makeRoom ? null : room;
  const textScale = useTextScale();
  const centred = width !== null;
  return (
    <View style={centred ? styles.round : styles.beside}>
      <Beads {...drawing} width={width ?? SMALL / textScale} />
      <Column
        gap={4}
        fill={!centred}
        aria-live="polite"
        style={centred && [styles.inLoop, { width, height: width, padding: width * 0.14 }]}
      >
        <Text variant="eyebrow" tone="quiet" centred={centred}>
          {caption.eyebrow}
        </Text>
        <Text variant="heading" level={2} centred={centred}>
          {caption.title}
        </Text>
        <Text testID="bead-counter" variant="caption" tone="accent" centred={centred}>
          {caption.counter}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { alignSelf: 'center' },
  beside: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  inLoop: { position: 'absolute', justifyContent: 'center' },
});
