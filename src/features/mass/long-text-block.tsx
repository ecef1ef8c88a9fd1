import { useState } from 'react';

import type { LongText } from '../../domain/mass/order';
import { useSetting } from '../../state/hooks';
import { Segmented } from '../../ui/choices';
import { Text } from '../../ui/text';
import { Lines } from './lines';

const VERSIONS = [
  { value: 'english', label: 'What it means' },
  { value: 'latin', label: 'Latin' },
] as const;

const LABELS = {
  english:
    'An English rendering of the Latin. It is not the Missal’s wording, so use the book or card in your pew to join in.',
  latin: 'The Latin of the Roman Missal.',
};

export function LongTextBlock({ title, opening, ...versions }: LongText & { title: string }) {
  const [version, setVersion] = useState(useSetting('prayerLanguage'));
  return (
    <>
      <Lines lines={[{ voice: 'people', text: opening }]} />
      <Segmented label={title} options={VERSIONS} value={version} onChange={setVersion} />
      <Text variant="caption">{LABELS[version]}</Text>
      {versions[version].map((paragraph) => (
        <Text key={paragraph} variant="reading">
          {paragraph}
        </Text>
      ))}
    </>
  );
}
