export const MOODS = [
  'grateful',
  'joyful',
  'peaceful',
  'hopeful',
  'contrite',
  'weary',
  'anxious',
  'sorrowful',
] as const;

export type Mood = (typeof MOODS)[number];

export const isMood = (value: unknown): value is Mood => MOODS.some((mood) => mood === value);

export const moodLabel = (mood: Mood) => mood.charAt(0).toUpperCase() + mood.slice(1);
