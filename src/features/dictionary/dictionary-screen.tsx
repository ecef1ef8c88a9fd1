import { useState } from 'react';

import { plural } from '../../domain/plural';
import { useFoundTermsQuery, useTermsQuery } from '../../state/dictionary';
import { Text } from '../../ui/text';
import { IndexScreen } from '../../widgets/index-screen/index-screen';

export function DictionaryScreen() {
  const [typed, setTyped] = useState('');
  const sections = useTermsQuery();
  const count = sections.currentData?.reduce((sum, { entries }) => sum + entries.length, 0) ?? 0;
  return (
    <IndexScreen
      title="Dictionary"
      shelf="dictionary"
      by="letter"
      sections={sections}
      search={{ label: 'Look up a word', value: typed, onChange: setTyped }}
      matches={useFoundTermsQuery(typed)}
      advice="If you are unsure of the spelling, type only its first few letters."
    >
      <Text variant="caption">{plural(count, 'term')} of Catholic faith and life</Text>
    </IndexScreen>
  );
}
