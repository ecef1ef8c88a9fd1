import { useState } from 'react';

import { PRAYER_GROUPS } from '../../domain/prayer/prayer';
import { usePrayersQuery } from '../../state/prayers';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { Loaded } from '../../widgets/loaded';
import { FavouritePrayers, PrayerRows } from '../../widgets/prayer-rows';

function Contents() {
  return (
    <>
      <FavouritePrayers />
      <Loaded query={usePrayersQuery('')}>
        {(prayers) =>
          Object.entries(PRAYER_GROUPS).map(([group, title]) => (
            <Section key={group} title={title}>
              <PrayerRows prayers={prayers.filter((prayer) => prayer.group === group)} />
            </Section>
          ))
        }
      </Loaded>
    </>
  );
}

function Results({ typed }: { typed: string }) {
  const query = usePrayersQuery(typed);
  // The last results stay while the next letter's are fetched.
  return (
    <Loaded query={{ ...query, currentData: query.error ? undefined : query.data }}>
      {(prayers) =>
        prayers.length > 0 ? (
          <PrayerRows prayers={prayers} />
        ) : (
          <EmptyState title="No prayer found" message="Try its name, or a few of its words." />
        )
      }
    </Loaded>
  );
}

export function PrayerBookScreen() {
  const [typed, setTyped] = useState('');
  return (
    <Screen parent="/pray" title="Prayer book">
      <SearchField label="Search the prayers" value={typed} onChange={setTyped} />
      {typed.trim() ? <Results typed={typed} /> : <Contents />}
    </Screen>
  );
}
