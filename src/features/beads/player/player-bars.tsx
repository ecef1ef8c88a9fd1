import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { Devotion } from '../../../domain/prayer/devotion';
import { useSetting } from '../../../state/hooks';
import { Button, IconButton } from '../../../ui/button';
import { goBack } from '../../../ui/go-back';
import { Column, Line } from '../../../ui/layout';
import { PageHeading } from '../../../ui/page-heading';
import { useScreenStyles } from '../../../ui/screen';
import { Text } from '../../../ui/text';

export const TopBar = memo(function TopBar({
  devotion: { kind, id, title },
  onOptions,
}: {
  devotion: Devotion;
  onOptions: (open: boolean) => void;
}) {
  const parent = kind === 'rosary' ? '/rosary' : `/chaplets/${id}`;
  return (
    <Line gap={0} style={useScreenStyles().bar}>
      <IconButton label="Close" icon={X} onPress={() => goBack(parent)} />
      <Column fill>
        <PageHeading variant="eyebrow" centred>
          {title}
        </PageHeading>
      </Column>
      <IconButton label="Options" icon={SlidersHorizontal} onPress={() => onOptions(true)} />
    </Line>
  );
});

interface Props {
  isFirst: boolean;
  isLast: boolean;
  isPaused: boolean;
  onPause: (paused: boolean) => void;
  onBack: () => void;
  onNext: () => void;
}

export const StepBar = memo(function StepBar(props: Props) {
  const { isFirst, isLast, isPaused, onPause, onBack, onNext } = props;
  return (
    <Line gap={0} style={[useScreenStyles().bar, styles.bar]}>
      <IconButton label="Previous" icon={ChevronLeft} disabled={isFirst} onPress={onBack} />
      {useSetting('autoAdvance') ? (
        <Column style={styles.middle}>
          <Button
            kind="tinted"
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Play : Pause}
            onPress={() => onPause(!isPaused)}
          />
        </Column>
      ) : (
        <Pressable accessible={false} tabIndex={-1} onPress={onNext} style={styles.middle}>
          <Text variant="caption" centred selectable={false}>
            Tap anywhere to {isLast ? 'finish' : 'go on'}
          </Text>
        </Pressable>
      )}
      <IconButton label={isLast ? 'Finish' : 'Next'} icon={ChevronRight} onPress={onNext} />
    </Line>
  );
});

const styles = StyleSheet.create({
  bar: { paddingTop: 4, paddingBottom: 12 },
  middle: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
