import { router, useIsFocused } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Church from 'lucide-react-native/icons/church';
import Lock from 'lucide-react-native/icons/lock';

import { plural } from '../../domain/plural';
import { useIsSubscriber, useToday } from '../../state/hooks';
import { useGardenQuery, useGrowthQuery } from '../../state/progress';
import { Button } from '../../ui/button';
import { Still } from '../../ui/drawings/still';
import { useMotionAllowed } from '../../ui/drawings/use-motion-allowed';
import { useReanimated } from '../../widgets/use-reanimated';
import { Line } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { keepingLast, Loaded } from '../../widgets/loaded';
import { BonsaiCard } from './bonsai-card';
import { CrossCard } from './cross-card';
import { CupCard } from './cup-card';
import { GardenCard } from './garden-card';
import { PrayerCard } from './prayer-card';

const LINK = { flexGrow: 1, paddingHorizontal: 14 };

export function ProgressScreen() {
  const isSubscriber = useIsSubscriber();
  // The tab stays mounted behind the others, where it should add nothing to the cost of a tick.
  const whileSeen = { skip: !useIsFocused() };
  const growth = useGrowthQuery(useToday(), whileSeen);
  const garden = useGardenQuery(undefined, whileSeen);
  const drawn = Boolean(growth.data && garden.data);
  const Sway = useReanimated(useMotionAllowed() && drawn).parts?.Sway ?? Still;
  const days = growth.data?.creditedDays;
  const subtitle = days ? `${plural(days, 'day')} of prayer` : 'It all begins with one day';

  return (
    <Screen title="Progress" subtitle={days === undefined ? '\u00A0' : subtitle}>
      <Line wrap gap={8}>
        <Button
          kind="tinted"
          icon={isSubscriber ? ChartLine : Lock}
          label="Analytics"
          accessibilityHint={isSubscriber ? undefined : 'Needs a subscription'}
          style={LINK}
          onPress={() => router.push('/analytics')}
        />
        <Button
          kind="tinted"
          icon={Church}
          label="Service & Mass Log"
          style={LINK}
          onPress={() => router.push('/log')}
        />
      </Line>
      <Loaded query={keepingLast(growth)}>
        {({ ticks, targeted, creditedDays, streak, longestStreak }) => (
          <>
            <CupCard ticks={ticks} targeted={targeted} />
            <CrossCard creditedDays={creditedDays} />
            <BonsaiCard streak={streak} longestStreak={longestStreak} Sway={Sway} />
            <Loaded query={keepingLast(garden)}>
              {(grown) => <GardenCard {...grown} Sway={Sway} />}
            </Loaded>
            {isSubscriber && <PrayerCard {...whileSeen} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
