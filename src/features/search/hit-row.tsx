import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { View } from 'react-native';

import { snippet } from '../../domain/search/highlight';
import type { Wanted } from '../../domain/search/query';
import type { Hit } from '../../domain/search/results';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Marked } from './marked';
import { hitRoute } from './routes';

/** Long enough for nine verses in ten to be shown whole. */
const VERSE_LENGTH = 220;
const SNIPPET_LENGTH = 140;

interface Props {
  hit: Hit;
  wanted: readonly Wanted[];
  unfolded: boolean;
  onToggle: (hit: Hit) => void;
}

/** A note unfolds where it stands, since its verse may have dozens. Any other hit leads away. */
export const HitRow = memo(function HitRow({ hit, wanted, unfolded, onToggle }: Props) {
  const styles = useStyles();
  const isNote = hit.kind === 'commentary';
  const open = () => router.push(hitRoute(hit));
  const fold = unfolded ? ChevronUp : ChevronDown;
  const length = hit.kind === 'verse' ? VERSE_LENGTH : SNIPPET_LENGTH;
  const prose = (text: string, key?: number) => (
    <Text key={key} variant="subtitle" tone="text">
      <Marked text={text} wanted={wanted} face="reading" />
    </Text>
  );
  return (
    <View style={styles.row}>
      <Touchable
        aria-expanded={isNote ? unfolded : undefined}
        onPress={isNote ? () => onToggle(hit) : open}
        style={styles.target}
      >
        <Line gap={8}>
          <Column fill gap={0}>
            <Text variant="label">
              <Marked text={hit.title} wanted={'key' in hit ? [] : wanted} face="control" />
            </Text>
            {hit.detail ? (
              <Text variant="caption">
                <Marked text={hit.detail} wanted={isNote ? [] : wanted} face="control" />
              </Text>
            ) : null}
          </Column>
          <Icon glyph={isNote ? fold : ChevronRight} tone="quiet" size={18} />
        </Line>
        {!unfolded && hit.text !== '' && prose(snippet(hit.text, wanted, length))}
      </Touchable>
      {unfolded && (
        <Column style={styles.note}>
          {hit.text.split('\n\n').map(prose)}
          <Button kind="tinted" label="Open in the Bible" onPress={open} />
        </Column>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  row: { borderTopWidth: 1, borderColor: colours.line },
  target: { gap: 4, paddingVertical: 12 },
  note: { alignItems: 'flex-start', paddingBottom: 16 },
}));
