import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { usePassageQuery } from '../../state/passage';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { Passage } from '../../widgets/passage/passage';
import { readerRoute } from '../../widgets/reader-route';

export function VerseCard({ citation }: { citation: string }) {
  const first = usePassageQuery(citation).currentData?.verses[0];
  return (
    <Card>
      <Text variant="eyebrow" level={2}>
        {citation}
      </Text>
      <Passage citation={citation} />
      {first && (
        <Button
          kind="tinted"
          icon={BookOpen}
          label="Open in the Bible"
          onPress={() => router.push(readerRoute(first.key))}
        />
      )}
    </Card>
  );
}
