import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { formatCitation } from '../../domain/scripture/format-citation';
import { parseCitation } from '../../domain/scripture/parse-citation';
import { usePassageQuery } from '../../state/passage';
import { Button } from '../../ui/button';
import { NotFound } from '../../ui/not-found';
import { Screen } from '../../ui/screen';
import { Passage } from '../../widgets/passage/passage';
import { readerRoute } from '../../widgets/reader-route';
import { ReadingSizeButton } from '../../widgets/reading-size';

function CitedPassage({ typed }: { typed: string }) {
  const citation = parseCitation(typed);
  const first = usePassageQuery(typed).currentData?.verses[0];
  return (
    <Screen
      parent="/"
      title={citation ? formatCitation(citation) : 'Passage'}
      actions={<ReadingSizeButton />}
      footer={
        first && (
          <Button
            kind="tinted"
            icon={BookOpen}
            label="Open in the Bible"
            onPress={() => router.push(readerRoute(first.key))}
          />
        )
      }
    >
      <Passage citation={typed} />
    </Screen>
  );
}

export function PassageScreen() {
  const { ref: typed } = useLocalSearchParams();
  return typeof typed === 'string' ? <CitedPassage typed={typed} /> : <NotFound what="passage" />;
}
