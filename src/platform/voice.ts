import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import type { Voice } from '../ports/voice';
import { chooseVoice, isFitForPrayer, SPEAKING_RATE } from './voice-choice';

const rank = ({ quality }: Speech.Voice) => (quality === Speech.VoiceQuality.Enhanced ? 0 : 1);

export const deviceVoice: Voice = {
  async findSpeaker(language) {
    const voices = (await Speech.getAvailableVoicesAsync())
      .filter(({ identifier }) => isFitForPrayer(identifier, Platform.OS))
      .sort((a, b) => rank(a) - rank(b));
    const voice = chooseVoice(voices, language, getLocales()[0].languageTag);
    if (!voice) return null;

    return {
      say: (text) =>
        new Promise((resolve) => {
          Speech.speak(text, {
            voice: voice.identifier,
            rate: SPEAKING_RATE,
            // The app's own audio session is muted by an iPhone's silent switch.
            useApplicationAudioSession: false,
            onDone: () => resolve('finished'),
            onStopped: () => resolve('stopped'),
            onError: () => resolve('failed'),
          });
        }),
      stop: () => void Speech.stop(),
    };
  },
};
