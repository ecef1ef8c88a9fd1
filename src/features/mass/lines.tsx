import { StyleSheet } from 'react-native';

import { VOICES, type MassLine } from '../../domain/mass/order';
import { FONTS } from '../../ui/fonts';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

function SpokenLine({ voice, text }: MassLine) {
  if (voice === 'rubric') {
    return (
      <Text variant="rubric" tone="accent">
        {text}
      </Text>
    );
  }
  const isOurs = voice === 'people';
  return (
    <Column gap={0}>
      <Text variant="eyebrow" tone={isOurs ? 'accent' : 'quiet'}>
        {VOICES[voice]}
      </Text>
      <Text variant="reading" style={isOurs && styles.ours}>
        {text}
      </Text>
    </Column>
  );
}

/** As in a hand missal, the people's words are in bold. */
export function Lines({ lines }: { lines: readonly MassLine[] }) {
  return lines.map((line, index) => <SpokenLine key={index} {...line} />);
}

const styles = StyleSheet.create({ ours: { fontFamily: FONTS.readingBold } });
