import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { plural } from '../../domain/plural';
import { usualMinutes, type Devotion } from '../../domain/prayer/devotion';
import { provenance } from '../../domain/prayer/prayer';
import { useBeadDevotionQuery, useChapletQuery } from '../../state/prayers';
import { Card, RowCard } from '../../ui/card';
import { Beads } from '../../ui/drawings/beads';
import { Column, Line } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Found } from '../../widgets/found';
import { Loaded } from '../../widgets/loaded';
import { MakeHabit } from '../../widgets/make-habit';
import { BeginButtons } from './begin-buttons';
import { Numeral } from './numeral';
import { OwnBeads } from './own-beads';

function Outline({ devotion, children }: { devotion: Devotion; children: ReactNode }) {
  const { kind, id, beads, order } = devotion;
  const count = beads.filter((bead) => bead === 'small' || bead === 'large').length;
  const titles = order.groups.flatMap(({ title }) => title ?? []);
  const minutes = usualMinutes(devotion);
  return (
    <>
      <Card>
        <Line gap={20}>
          <Beads beads={beads} width={104} />
          <Column fill gap={2}>
            <Text variant="heading">{plural(count, 'bead')}</Text>
            <Text variant="caption">About {plural(minutes, 'minute')}</Text>
          </Column>
        </Line>
      </Card>
      {children}
      {titles.length > 0 && (
        <RowCard>
          {titles.map((title, index) => (
            <Row key={title} leading={<Numeral number={index + 1} />} title={title} />
          ))}
        </RowCard>
      )}
      <OwnBeads devotion={{ kind, id }} usualMinutes={minutes} />
    </>
  );
}

export function ChapletScreen() {
  const id = String(useLocalSearchParams().id);
  const devotion = useBeadDevotionQuery({ kind: 'chaplet', id });
  return (
    <Found what="chaplet" parent="/devotions" query={useChapletQuery(id)}>
      {(chaplet) => (
        <Screen
          parent="/devotions"
          title={chaplet.title}
          subtitle={chaplet.summary}
          footer={<BeginButtons kind="chaplet" id={id} />}
        >
          <Loaded query={devotion}>
            {(found) =>
              found && (
                <Outline devotion={found}>
                  <Text variant="subtitle" tone="text">
                    {chaplet.about}
                  </Text>
                  <Text variant="small">{provenance(chaplet)}</Text>
                </Outline>
              )
            }
          </Loaded>
          <MakeHabit name={chaplet.title} link={`chaplet:${id}`} />
        </Screen>
      )}
    </Found>
  );
}
