import { useMemo, useState } from 'react';

import { byMonth, saintEntry } from '../../domain/library/saint-index';
import { byLetter } from '../../domain/library/sections';
import { useFoundSaintsQuery, useSaintsQuery } from '../../state/saints';
import { Segmented } from '../../ui/choices';
import { IndexScreen } from '../../widgets/index-screen/index-screen';

const ORDERS = [
  { value: 'letter', label: 'By name' },
  { value: 'month', label: 'By feast day' },
] as const;

export function SaintsScreen() {
  const [typed, setTyped] = useState('');
  const [by, setBy] = useState<'letter' | 'month'>('letter');
  const query = useSaintsQuery();
  const saints = query.currentData;
  const sections = useMemo(
    () => saints && (by === 'month' ? byMonth(saints) : byLetter(saints.map(saintEntry))),
    [saints, by],
  );
  return (
    <IndexScreen
      title="Saints"
      shelf="saints"
      by={by}
      sections={{ ...query, currentData: sections }}
      search={{
        label: 'Search the saints',
        placeholder: 'Name or patronage',
        value: typed,
        onChange: setTyped,
      }}
      matches={useFoundSaintsQuery(typed)}
      advice="Try a first name alone, or a need such as “travellers” or “lost things”."
    >
      <Segmented label="Order" options={ORDERS} value={by} onChange={setBy} />
    </IndexScreen>
  );
}
