import { router } from 'expo-router';

import { formatMonthDay } from '../domain/day-format';
import { devotionKey, type DevotionRef } from '../domain/prayer/devotion';
import { useToday } from '../state/hooks';
import { useUnfinishedPrayersQuery } from '../state/prayer-places';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

export const playerRoute = ({ kind, id }: DevotionRef) =>
  kind === 'rosary' ? `/rosary/${id}` : `/chaplets/${id}/pray`;

/** A card for each Rosary or chaplet that was left part-way, leading back to its bead. */
export function UnfinishedPrayers({ only }: { only?: (devotion: DevotionRef) => boolean }) {
  const today = useToday();
  const unfinished = useUnfinishedPrayersQuery().data ?? [];
  return (only ? unfinished.filter(only) : unfinished).map((prayer) => (
    <Card key={devotionKey(prayer)} onPress={() => router.navigate(playerRoute(prayer))}>
      <Text variant="eyebrow">Continue praying</Text>
      <Text variant="heading">{prayer.title}</Text>
      <Text variant="caption">
        {prayer.place}
        {prayer.day !== today && ` · left on ${formatMonthDay(prayer.day)}`}
      </Text>
    </Card>
  ));
}
