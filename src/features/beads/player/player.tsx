import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Place } from '../../../data/prayer/places';
import type { Devotion } from '../../../domain/prayer/devotion';
import { useSetting } from '../../../state/hooks';
import { useScreenStyles } from '../../../ui/screen';
import { Finished } from './finished';
import { StepBar, TopBar } from './player-bars';
import { PlayerOptions } from './player-options';
import { StepView } from './step-view';
import { useGuide } from './use-guide';
import { usePlace } from './use-place';
import { useStepKeys } from './use-step-keys';

/** Leads through the Rosary or any chaplet, a step at a time. */
export function Player({ devotion, saved }: { devotion: Devotion; saved: Place | null }) {
  const { index, secondsLogged, next, back } = usePlace(devotion, saved);
  const [isChoosing, setChoosing] = useState(false);
  const [isPaused, setPaused] = useState(false);
  const autoAdvance = useSetting('autoAdvance');
  const isWaiting = autoAdvance && isPaused;
  const isPraying = useIsFocused() && !isChoosing && secondsLogged === null;
  const step = devotion.steps[index]!;

  const { voiceProblem } = useGuide(step, isPraying && !isWaiting, next);
  useStepKeys(isPraying, back, next);

  // The beads must not run on, and log a prayer, while the person takes a call.
  useEffect(() => {
    if (!autoAdvance) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') setPaused(true);
    });
    return () => subscription.remove();
  }, [autoAdvance]);

  return (
    <SafeAreaView role="main" style={useScreenStyles().page}>
      <TopBar devotion={devotion} onOptions={setChoosing} />
      {secondsLogged === null ? (
        <>
          <StepView
            devotion={devotion}
            step={step}
            index={index}
            voiceProblem={voiceProblem}
            onNext={next}
          />
          <StepBar
            isFirst={index === 0}
            isLast={index === devotion.steps.length - 1}
            isPaused={isPaused}
            onPause={setPaused}
            onBack={back}
            onNext={next}
          />
        </>
      ) : (
        <Finished devotion={devotion} seconds={secondsLogged} />
      )}
      {isChoosing && (
        <PlayerOptions voiceProblem={voiceProblem} onClose={() => setChoosing(false)} />
      )}
    </SafeAreaView>
  );
}
