import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, View } from 'react-native';

import { MASS_SECTIONS, type OrderOfMass } from '../../domain/mass/order';
import { RowCard } from '../../ui/card';
import { SwitchRow } from '../../ui/check-row';
import { LargeType } from '../../ui/large-type';
import { Column } from '../../ui/layout';
import { moveFocus } from '../../ui/move-focus';
import { useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useStayAwake } from '../../widgets/use-stay-awake';
import { Part } from './part';
import { SectionRule } from './section-rule';

type Place = ComponentRef<typeof View>;
type Scroller = ComponentRef<typeof ScrollView>;

/** Longer than a long homily. */
const LONGEST_STILL = 45 * 60;
const POINTS_OF_PROGRESS = 400;

/** Keeps the screen lit for as long as the person keeps following. */
function WakefulScroll({ ref, children }: { ref: Ref<Scroller>; children: ReactNode }) {
  const [progress, setProgress] = useState(0);
  useStayAwake(progress, LONGEST_STILL);
  return (
    <ScrollView
      ref={ref}
      scrollEventThrottle={500}
      onScroll={({ nativeEvent }) =>
        setProgress(Math.round(nativeEvent.contentOffset.y / POINTS_OF_PROGRESS))
      }
    >
      {children}
    </ScrollView>
  );
}

export interface MassPageHandle {
  skipTo(partId: string): void;
}

interface Props {
  ref: Ref<MassPageHandle>;
  order: OrderOfMass;
  /** Stands below the last part. */
  ending: ReactNode;
  /** Stands above the first part. */
  children: ReactNode;
}

export function MassPage({ ref, order, ending, children }: Props) {
  const styles = useScreenStyles();
  const [explained, setExplained] = useState(true);
  const page = useRef<Scroller>(null);
  const column = useRef<Place>(null);
  const places = useRef(new Map<string, Place | null>());

  useImperativeHandle(ref, () => ({
    skipTo(partId) {
      const place = places.current.get(partId);
      if (!place || !column.current) return;
      place.measureLayout(column.current, (_, y) => {
        page.current?.scrollTo({ y, animated: false });
        moveFocus(place);
      });
    },
  }));

  return (
    <WakefulScroll ref={page}>
      <View ref={column} collapsable={false} style={[styles.column, styles.spaced]}>
        {children}
        {order.length > 0 && (
          <LargeType>
            <RowCard>
              <SwitchRow title="Explain each part" checked={explained} onChange={setExplained} />
            </RowCard>
            {order.flatMap(({ id, parts }) =>
              parts.map((placed, index) => (
                <View
                  key={placed.part.id}
                  ref={(place) => void places.current.set(placed.part.id, place)}
                  collapsable={false}
                  tabIndex={-1}
                >
                  <SectionRule title={index === 0 ? MASS_SECTIONS[id] : undefined} />
                  <Part {...placed} explained={explained} />
                </View>
              )),
            )}
            <Column style={{ marginTop: 16 }}>
              {ending}
              <Text variant="rubric">
                Customs vary from place to place. When in doubt, follow those around you, and sit
                whenever your health needs it.
              </Text>
            </Column>
          </LargeType>
        )}
      </View>
    </WakefulScroll>
  );
}
