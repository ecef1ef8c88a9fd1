import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { moodLabel, MOODS, type Mood } from '../../domain/journal/mood';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { MOOD_ICONS } from './mood-icons';

interface Props {
  mood: Mood | null;
  onChange: (mood: Mood | null) => void;
}

export function MoodButton({ mood, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);

  function choose(chosen: Mood | null) {
    setChoosing(false);
    if (chosen !== mood) onChange(chosen);
  }

  return (
    <>
      <Button
        kind="tinted"
        label={mood ? moodLabel(mood) : 'Mood'}
        aria-label={mood ? `Mood: ${moodLabel(mood)}` : 'Add a mood'}
        icon={mood ? MOOD_ICONS[mood] : Plus}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Dialog title="How are you?" onClose={() => setChoosing(false)}>
          <Choices
            label="Mood"
            options={[...MOODS, null].map((value) => ({
              value,
              label: value ? moodLabel(value) : 'No mood',
            }))}
            value={mood}
            onChange={choose}
          />
        </Dialog>
      )}
    </>
  );
}
