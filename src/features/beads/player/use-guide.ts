import { useEffect, useEffectEvent } from 'react';

import type { WordedStep } from '../../../domain/prayer/devotion';
import { BREATH_SECONDS, secondsToSay } from '../../../domain/prayer/pace';
import { speechOf } from '../../../domain/prayer/speech';
import { useSetting } from '../../../state/hooks';
import { useSpeakers, useVoiceProblem } from './use-speakers';

/** Reads each step aloud and moves on by itself, as far as the person has asked for either. */
export function useGuide(step: WordedStep, isRunning: boolean, onNext: () => void) {
  const wanted = useSetting('prayerLanguage');
  const autoAdvance = useSetting('autoAdvance');
  const speakers = useSpeakers();
  const moveOn = useEffectEvent(onNext);

  useEffect(() => {
    if (!isRunning || !speakers) return;
    const { language, sentences } = speechOf(step, wanted);
    const speaker = speakers[language];
    let isLeft = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function readAloud() {
      for (const sentence of sentences) {
        if (isLeft || (await speaker?.say(sentence)) !== 'finished') return false;
      }
      return true;
    }

    void readAloud().then((wasRead) => {
      if (isLeft || !autoAdvance) return;
      const wait = wasRead ? BREATH_SECONDS : secondsToSay(step.wording.english);
      timer = setTimeout(() => moveOn(), wait * 1000);
    });

    return () => {
      isLeft = true;
      clearTimeout(timer);
      speaker?.stop();
    };
  }, [step, isRunning, speakers, wanted, autoAdvance]);

  return { voiceProblem: useVoiceProblem(speakers) };
}
