import { router } from 'expo-router';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PenLine from 'lucide-react-native/icons/pen-line';

import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { FavouritePrayers } from '../../widgets/prayer-rows';
import { SearchButton } from '../../widgets/search-button';
import { UnfinishedPrayers } from '../../widgets/unfinished-prayers';
import { DailyPrayers } from './daily-prayers';
import { RosaryCard } from './rosary-card';

const WAYS = [
  {
    href: '/devotions',
    icon: Flame,
    title: 'Novenas and chaplets',
    detail: 'With a saint, or for a need',
  },
  { href: '/prayers', icon: BookHeart, title: 'Prayer book', detail: 'For every day and occasion' },
  {
    href: '/prayers/silent-prayer',
    icon: Hourglass,
    title: 'Silent prayer',
    detail: 'A timer for keeping still',
  },
  { href: '/mercy', icon: HandHeart, title: 'Mercy Moment', detail: 'Prepare for confession' },
  { href: '/journal', icon: PenLine, title: 'Journal', detail: 'Kept on this device alone' },
];

export function PrayScreen() {
  return (
    <Screen title="Pray" actions={<SearchButton />}>
      <UnfinishedPrayers />
      <RosaryCard />
      <DailyPrayers />
      <RowCard>
        {WAYS.map(({ href, ...row }) => (
          <Row key={href} {...row} onPress={() => router.navigate(href)} />
        ))}
      </RowCard>
      <FavouritePrayers />
    </Screen>
  );
}
