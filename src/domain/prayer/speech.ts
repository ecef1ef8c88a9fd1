import type { WordedStep } from './devotion';
import { spokenLines, type Language } from './prayer';

/** Devices have no Latin voice, and the Church says her Latin as Italians do. */
export const VOICE_LANGUAGES: Record<Language, string> = { english: 'en', latin: 'it' };

const respellForItalian = (latin: string) =>
  latin
    .replace(/[ao]e/g, 'e')
    .replace(/([^stx\s])ti(?=[aeiou])/g, '$1zi')
    .replace(/th/g, 't');

/** What a voice says at a step, a sentence at a time, since browsers cut a long utterance short. */
export function speechOf(step: WordedStep, wanted: Language) {
  const latin = wanted === 'latin' ? step.wording.latin : null;
  const announcement = step.turn === 'opens' ? [`${step.eyebrow}. ${step.title}.`] : [];
  const lines = latin
    ? spokenLines(latin).map(respellForItalian)
    : [...announcement, step.intention ?? '', ...spokenLines(step.wording.english)];
  const language: Language = latin ? 'latin' : 'english';
  return {
    language,
    sentences: lines.flatMap((line) => line.match(/[^.?\s][^.?]*[.?]?/g) ?? []),
  };
}
