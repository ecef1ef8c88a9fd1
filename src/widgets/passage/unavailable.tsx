import { usePassageQuery } from '../../state/passage';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

export function Unavailable({ citation }: { citation: string }) {
  const hasBible = usePassageQuery('Genesis 1:1').data?.verses.length !== 0;
  return (
    <Card>
      <Text variant="label">Passage unavailable</Text>
      <Text tone="quiet">
        {hasBible
          ? `“${citation}” was not found in this Bible.`
          : `“${citation}” cannot be shown, because this copy of the app was built without the Bible’s text.`}
      </Text>
    </Card>
  );
}
