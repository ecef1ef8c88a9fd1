import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';

import { weekdayOf, type Day } from '../../domain/day';
import { weekdayName } from '../../domain/day-format';
import { mysteriesOn, MYSTERY_NAMES, MYSTERY_SETS } from '../../domain/rosary/mysteries';
import { useToday } from '../../state/hooks';
import { useMysteriesQuery } from '../../state/prayers';
import { IconButton } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { Locked } from '../../widgets/locked';
import { MakeHabit } from '../../widgets/make-habit';
import { UnfinishedPrayers } from '../../widgets/unfinished-prayers';
import { BeginButtons } from './begin-buttons';
import { Numeral } from './numeral';
import { OwnBeads } from './own-beads';

const USUAL_MINUTES = 20;

function Rosary({ today }: { today: Day }) {
  const [chosen, choose] = useState(mysteriesOn(today));
  const options = MYSTERY_SETS.map((value) => ({
    value,
    label: MYSTERY_NAMES[value].replace(' Mysteries', ''),
  }));
  return (
    <Screen
      parent="/pray"
      title="The Rosary"
      subtitle={`On ${weekdayName(weekdayOf(today))}s, the ${MYSTERY_NAMES[mysteriesOn(today)]}`}
      footer={<BeginButtons kind="rosary" id={chosen} />}
    >
      <UnfinishedPrayers only={({ kind, id }) => kind === 'rosary' && id !== chosen} />
      <Segmented label="Mysteries" options={options} value={chosen} onChange={choose} />
      <Loaded query={useMysteriesQuery()}>
        {(all) => (
          <RowCard>
            {all
              .filter(({ mysteries }) => mysteries === chosen)
              .map(({ number, title, fruit, passage }) => (
                <Row
                  key={number}
                  leading={<Numeral number={number} />}
                  title={title}
                  detail={fruit}
                  beside={
                    <IconButton
                      label={`Read ${passage}`}
                      icon={BookOpen}
                      tone="quiet"
                      onPress={() =>
                        router.navigate({ pathname: '/passage', params: { ref: passage } })
                      }
                    />
                  }
                />
              ))}
          </RowCard>
        )}
      </Loaded>
      <OwnBeads devotion={{ kind: 'rosary', id: chosen }} usualMinutes={USUAL_MINUTES} />
      <MakeHabit name="Rosary" link="rosary" />
      <Text variant="small" centred>
        The prayers are traditional. The meditations were written for this app.
      </Text>
    </Screen>
  );
}

export function RosaryScreen() {
  const today = useToday();
  // A new day forgets yesterday's choice of mysteries.
  return (
    <Locked feature="rosary">
      <Rosary key={today} today={today} />
    </Locked>
  );
}
