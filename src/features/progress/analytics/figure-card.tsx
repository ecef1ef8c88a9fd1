import ChartLine from 'lucide-react-native/icons/chart-line';
import List from 'lucide-react-native/icons/list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Column, Line } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Share } from './share';

export interface FigureCardProps {
  title: string;
  headline: string;
  detail?: string;
  children?: ReactNode;
}

interface Props extends FigureCardProps {
  chart?: ReactNode;
  /** The chart in words, which can be shown in its place. */
  figures?: () => { name: string; figure: string }[];
}

export function FigureCard({ title, headline, detail, chart, figures, children }: Props) {
  const [inWords, setInWords] = useState(false);
  return (
    <View role="region" aria-label={title}>
      <Card>
        <Line gap={0}>
          <Column fill gap={4}>
            <Text variant="eyebrow" level={2}>
              {title}
            </Text>
            <Text variant="heading">{headline}</Text>
          </Column>
          {figures && (
            <IconButton
              label={`${title}: show the ${inWords ? 'chart' : 'figures'}`}
              icon={inWords ? ChartLine : List}
              tone="quiet"
              style={{ marginRight: -10 }}
              onPress={() => setInWords(!inWords)}
            />
          )}
        </Line>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {inWords && figures ? (
          <View>
            {figures().map((row) => (
              <Share key={row.name} {...row} />
            ))}
          </View>
        ) : (
          chart
        )}
        {children}
      </Card>
    </View>
  );
}
