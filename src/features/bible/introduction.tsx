import { useState } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const LONG = 320;
const OPENING = 200;

/** Challoner's preface to a book. A long one is folded, to leave the chapters in view. */
export function Introduction({ text }: { text: string }) {
  const [unfolded, setUnfolded] = useState(false);
  const long = text.length > LONG;
  const opening = `${text.slice(0, OPENING).replace(/[\s,.;:]+\S*$/, '')}…`;
  return (
    <Card>
      <Text variant="eyebrow" level={2}>
        Challoner’s introduction
      </Text>
      <Text variant="subtitle" tone="text">
        {long && !unfolded ? opening : text}
      </Text>
      {long && (
        <Button
          kind="plain"
          label={unfolded ? 'Show less' : 'Show all'}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={{ marginVertical: -8 }}
        />
      )}
    </Card>
  );
}
