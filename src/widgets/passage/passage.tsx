import { useMemo } from 'react';

import { inTheDouay } from '../../domain/bible/names';
import { numberPassage } from '../../domain/bible/numbering';
import type { Passage as ResolvedPassage } from '../../domain/scripture/passage';
import { usePassageQuery } from '../../state/passage';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Loaded } from '../loaded';
import { Unavailable } from './unavailable';
import { Verses } from './verses';

function PassageText({ passage }: { passage: ResolvedPassage }) {
  const { unavailable, douayCitation, approximate } = passage;
  const verses = useMemo(() => numberPassage(passage), [passage]);
  return (
    <Column gap={6}>
      {douayCitation && <Text variant="caption">{inTheDouay(douayCitation)}</Text>}
      {approximate && (
        <Text variant="caption">
          The Douay-Rheims has another form of this book, so these are the nearest verses, under its
          own numbers.
        </Text>
      )}
      <Verses verses={verses} />
      {unavailable.length > 0 && (
        <Text variant="rubric">Unavailable: {unavailable.join('; ')}</Text>
      )}
    </Column>
  );
}

/** The text of any modern citation, with whatever the reader should know about it. */
export function Passage({ citation }: { citation: string }) {
  return (
    <Loaded query={usePassageQuery(citation)}>
      {(passage) =>
        passage.verses.length > 0 ? (
          <PassageText key={citation} passage={passage} />
        ) : (
          <Unavailable citation={citation} />
        )
      }
    </Loaded>
  );
}
