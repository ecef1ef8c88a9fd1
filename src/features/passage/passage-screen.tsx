import { useLocalSearchParams } from 'expo-router';

import { formatCitation } from '../../domain/scripture/format-citation';
import { parseCitation } from '../../domain/scripture/parse-citation';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Passage } from '../../widgets/passage/passage';

export function PassageScreen() {
  const { ref: typed } = useLocalSearchParams();
  if (typeof typed !== 'string') return <NotFound what="passage" />;
  const citation = parseCitation(typed);
  return (
    <Screen parent="/" title={citation ? formatCitation(citation) : 'Passage'}>
      <Passage citation={typed} />
    </Screen>
  );
}
