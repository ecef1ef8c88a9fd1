import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { HabitDraft } from '../../domain/habits/habit';
import { useSetting } from '../../state/hooks';
import { useFinishOnboardingMutation } from '../../state/settings';
import { PrivacyPromise } from './privacy-promise';
import { StarterHabits } from './starter-habits';

export function OnboardingScreen() {
  const [promised, setPromised] = useState(false);
  const calendar = useSetting('calendar');
  const [finishOnboarding] = useFinishOnboardingMutation();
  const finish = (habits: readonly HabitDraft[]) => finishOnboarding({ habits, calendar });
  return (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      {promised ? (
        <StarterHabits onFinish={finish} />
      ) : (
        <PrivacyPromise onContinue={() => setPromised(true)} onSkip={() => finish([])} />
      )}
    </SafeAreaView>
  );
}
