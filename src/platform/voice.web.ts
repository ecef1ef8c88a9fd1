import type { Voice } from '../ports/voice';
import { chooseVoice, SPEAKING_RATE } from './voice-choice';

/** A browser lists its voices late, and one that has none may never say so. */
const VOICE_LIST_WAIT_MS = 1500;

async function listVoices(): Promise<SpeechSynthesisVoice[]> {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise((resolve) => {
      speechSynthesis.addEventListener('voiceschanged', resolve, { once: true });
      setTimeout(resolve, VOICE_LIST_WAIT_MS);
    });
  }
  return speechSynthesis.getVoices();
}

export const deviceVoice: Voice = {
  async findSpeaker(language) {
    const local = (await listVoices())
      .filter((voice) => voice.localService)
      .map((voice) => ({ voice, language: voice.lang }));
    const chosen = chooseVoice(local, language, navigator.language);
    if (!chosen) return null;

    return {
      say: (text) =>
        new Promise((resolve) => {
          const utterance = new SpeechSynthesisUtterance(text);
          utterance.voice = chosen.voice;
          utterance.lang = chosen.language;
          utterance.rate = SPEAKING_RATE;
          utterance.onend = () => resolve('finished');
          utterance.onerror = ({ error }) =>
            resolve(error === 'canceled' || error === 'interrupted' ? 'stopped' : 'failed');
          speechSynthesis.speak(utterance);
        }),
      stop: () => speechSynthesis.cancel(),
    };
  },
};
