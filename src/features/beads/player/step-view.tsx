import { useEffect, useMemo, useRef, type ComponentRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import type { Devotion, WordedStep } from '../../../domain/prayer/devotion';
import { paragraphsIn, type Paragraph } from '../../../domain/prayer/prayer';
import { firstSteps } from '../../../domain/prayer/steps';
import { useSetting } from '../../../state/hooks';
import { Column } from '../../../ui/layout';
import { useScreenStyles } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { Paragraphs } from '../../../widgets/prayer-text';
import { BeadDial } from './bead-dial';

const LETTERS_A_LINE = 36;
const LINES_UNDER_THE_BEADS = 11;

const isLong = (paragraphs: readonly Paragraph[]) =>
  paragraphs
    .flatMap(({ text }) => text.split('\n'))
    .reduce((lines, text) => lines + Math.ceil(text.length / LETTERS_A_LINE), 0) >
  LINES_UNDER_THE_BEADS;

interface Props {
  devotion: Devotion;
  step: WordedStep;
  index: number;
  voiceProblem: string | null;
  onNext: () => void;
}

/** One target for a finger that is not looking. Screen readers and keyboards use the buttons. */
export function StepView({ devotion: { beads, steps }, step, index, voiceProblem, onNext }: Props) {
  const paragraphs = paragraphsIn(step.wording, useSetting('prayerLanguage'));
  const reachedAt = useMemo(() => firstSteps(steps, beads), [steps, beads]);
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [index]);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={styles.grow}
    >
      <Pressable accessible={false} tabIndex={-1} onPress={onNext} style={styles.target}>
        <Column gap={12} style={[useScreenStyles().column, styles.column]}>
          <BeadDial
            beads={beads}
            lit={reachedAt.map((first) => first <= index)}
            current={step.bead}
            caption={step}
            makeRoom={isLong(paragraphs)}
          />
          <Column testID="step-words" gap={6}>
            {step.intention && (
              <Text variant="rubric" tone="accent" centred>
                {step.intention}
              </Text>
            )}
            <Paragraphs paragraphs={paragraphs} centred />
          </Column>
          {index === 0 && voiceProblem && (
            <Text variant="caption" centred>
              {voiceProblem}
            </Text>
          )}
        </Column>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  target: { flexGrow: 1, userSelect: 'none', outlineStyle: 'solid', outlineWidth: 0 },
  column: { paddingBottom: 8 },
});
