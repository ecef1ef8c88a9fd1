import { Column, Line } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';

/** A name and its figure, over a bar if it is a part of some whole. */
export function Share({
  name,
  figure,
  fraction,
}: {
  name: string;
  figure: string;
  fraction?: number;
}) {
  return (
    <Column gap={4} role="group" aria-label={name} style={{ paddingVertical: 4 }}>
      <Line wrap gap={0} style={{ justifyContent: 'space-between', columnGap: 12 }}>
        <Text variant="control" style={{ flexShrink: 1 }}>
          {name}
        </Text>
        <Text variant="caption" style={{ flexShrink: 1 }}>
          {figure}
        </Text>
      </Line>
      {fraction !== undefined && <ProgressBar label={name} fraction={fraction} />}
    </Column>
  );
}
