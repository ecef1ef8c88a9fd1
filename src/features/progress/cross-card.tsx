import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { plural } from '../../domain/plural';
import { crossJourney, DAYS_PER_CROSS } from '../../domain/progress/rules';
import { Dialog } from '../../ui/dialog';
import { Cross } from '../../ui/drawings/cross';
import { crossStyle } from '../../ui/drawings/cross-styles';
import { Icon } from '../../ui/icon';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { GrowthCard } from './growth-card';
import { Pager } from './pager';

function madeOf(tier: number) {
  const { name, stars } = crossStyle(tier);
  return name.toLowerCase() + (stars ? `, with ${plural(stars, 'star')}` : '');
}

function CrossPicture(props: { tier: number; pieces: number; width: number }) {
  const label = `A cross of ${madeOf(props.tier)}, ${props.pieces} of ${DAYS_PER_CROSS} pieces laid`;
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Cross {...props} dark={useTheme().dark} />
    </View>
  );
}

/** The fortieth piece begins the next tier, so this is where a cross is seen whole. */
function FinishedCrosses({ count }: { count: number }) {
  const [tier, setTier] = useState<number | null>(null);
  return (
    <>
      <Touchable onPress={() => setTier(count)}>
        <Line gap={2}>
          <Text variant="control" style={{ flexShrink: 1 }}>
            {plural(count, 'cross', 'crosses')} finished
          </Text>
          <Icon glyph={ChevronRight} tone="quiet" size={16} />
        </Line>
      </Touchable>
      {tier !== null && (
        <Dialog title="Finished crosses" closeLabel="Close" onClose={() => setTier(null)}>
          <CrossPicture tier={tier} pieces={DAYS_PER_CROSS} width={240} />
          <Pager
            noun="cross"
            title={`Tier ${tier}`}
            detail={`Of ${madeOf(tier)}`}
            onEarlier={tier > 1 && (() => setTier(tier - 1))}
            onLater={tier < count && (() => setTier(tier + 1))}
          />
        </Dialog>
      )}
    </>
  );
}

export function CrossCard({ creditedDays }: { creditedDays: number }) {
  const { tier, days } = crossJourney(creditedDays);
  return (
    <GrowthCard
      title="Cross Journey"
      standing={`Tier ${tier} · ${days} of ${DAYS_PER_CROSS} days`}
      growth={`Each day of prayer lays a piece. Next comes a cross of ${madeOf(tier + 1)}.`}
      drawing={(width) => <CrossPicture tier={tier} pieces={days} width={width} />}
    >
      {tier > 1 && <FinishedCrosses count={tier - 1} />}
    </GrowthCard>
  );
}
