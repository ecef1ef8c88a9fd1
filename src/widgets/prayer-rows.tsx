import { router } from 'expo-router';

import type { PrayerSummary } from '../domain/prayer/prayer';
import { useFavouritePrayersQuery, usePrayersQuery } from '../state/prayers';
import { RowCard } from '../ui/card';
import { Row } from '../ui/row';
import { Section } from '../ui/section';

export function PrayerRows({ prayers }: { prayers: readonly PrayerSummary[] }) {
  return (
    <RowCard>
      {prayers.map(({ id, title, summary }) => (
        <Row
          key={id}
          title={title}
          detail={summary}
          onPress={() => router.navigate(`/prayers/${id}`)}
        />
      ))}
    </RowCard>
  );
}

/** Draws nothing until a prayer has been starred. */
export function FavouritePrayers() {
  const ids = useFavouritePrayersQuery().data ?? [];
  const book = usePrayersQuery('', { skip: ids.length === 0 }).data ?? [];
  const favourites = book.filter(({ id }) => ids.includes(id));
  if (favourites.length === 0) return null;
  return (
    <Section title="Favourites">
      <PrayerRows prayers={favourites} />
    </Section>
  );
}
