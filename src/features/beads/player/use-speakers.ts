import { useEffect, useState } from 'react';

import type { Language } from '../../../domain/prayer/prayer';
import { VOICE_LANGUAGES } from '../../../domain/prayer/speech';
import type { Speaker } from '../../../ports/voice';
import { useServices, useSetting } from '../../../state/hooks';

type Speakers = Record<Language, Speaker | null>;

const SILENCE: Speakers = { english: null, latin: null };

/** Who reads each language aloud, if anyone. Undefined while the device is being asked. */
export function useSpeakers(): Speakers | undefined {
  const { voice } = useServices();
  const readAloud = useSetting('readAloud');
  const [speakers, setSpeakers] = useState<Speakers>();

  useEffect(() => {
    if (!readAloud) return;
    const find = (language: Language) =>
      voice.findSpeaker(VOICE_LANGUAGES[language]).catch(() => null);
    void Promise.all([find('english'), find('latin')]).then(([english, latin]) =>
      setSpeakers({ english, latin }),
    );
  }, [readAloud, voice]);

  return readAloud ? speakers : SILENCE;
}

/** Why nothing is heard although reading aloud is on. */
export function useVoiceProblem(speakers: Speakers | undefined): string | null {
  const language = useSetting('prayerLanguage');
  const readAloud = useSetting('readAloud');
  if (!readAloud || !speakers || speakers[language]) return null;
  const wanted = language === 'latin' ? 'Italian voice, which reads the Latin' : 'English voice';
  return `This device has no offline ${wanted}. You may be able to add one in its speech settings.`;
}
