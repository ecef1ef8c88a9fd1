import { skipToken } from '@reduxjs/toolkit/query/react';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { snippet } from '../../domain/search/highlight';
import type { Jump } from '../../domain/search/jump';
import { usePassageQuery } from '../../state/passage';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { jumpRoute } from './routes';

const OPENING_LENGTH = 180;

export function JumpCard({ jump }: { jump: Jump }) {
  const passage = usePassageQuery(jump.kind === 'passage' ? jump.title : skipToken).currentData;
  const words = passage?.verses.map(({ text }) => text).join(' ');
  return (
    <Card onPress={() => router.push(jumpRoute(jump))}>
      <Line>
        <Column fill gap={2}>
          <Text variant="eyebrow">Open the {jump.kind}</Text>
          <Text variant="heading">{jump.title}</Text>
        </Column>
        <Icon glyph={ChevronRight} tone="quiet" size={18} />
      </Line>
      {words ? <Text variant="subtitle">{snippet(words, [], OPENING_LENGTH)}</Text> : null}
    </Card>
  );
}
