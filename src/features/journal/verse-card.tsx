import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { usePassageQuery } from '../../state/passage';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { readerRoute } from '../../widgets/reader-route';

const LINES = 3;

/** The opening of the passage. The rest is in the reader. */
export function VerseCard({ citation }: { citation: string }) {
  return (
    <Loaded query={usePassageQuery(citation)}>
      {({ verses }) => {
        const [first] = verses;
        if (!first) return <Text variant="caption">Passage unavailable</Text>;
        return (
          <Card onPress={() => router.push(readerRoute(first.key))}>
            <Line gap={8}>
              <Column fill gap={4}>
                <Text variant="rubric" tone="text" numberOfLines={LINES}>
                  {verses
                    .slice(0, 2 * LINES)
                    .map(({ text }) => text)
                    .join(' ')}
                </Text>
                <Text variant="control" tone="accent">
                  Read in the Bible
                </Text>
              </Column>
              <Icon glyph={ChevronRight} tone="quiet" size={18} />
            </Line>
          </Card>
        );
      }}
    </Loaded>
  );
}
