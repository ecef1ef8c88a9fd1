import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { placeAfter } from '../../../domain/bible/addresses';
import { chapterTitle } from '../../../domain/bible/names';
import { describeUnmarking, whenRead } from '../../../domain/bible/readings';
import type { ChapterAddress } from '../../../domain/scripture/chapters';
import {
  useChapterReadingsQuery,
  useKeepReadingPlaceMutation,
  useMarkChapterReadMutation,
  useUnmarkChapterMutation,
} from '../../../state/bible';
import { useToday } from '../../../state/hooks';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';

/** "Mark read", and afterwards when it was read, which leads to marking again or unmarking. */
export function MarkRead({ address }: { address: ChapterAddress }) {
  const today = useToday();
  const { currentData: readings = [], isLoading } = useChapterReadingsQuery(address);
  const [markRead] = useMarkChapterReadMutation();
  const [unmarkChapter] = useUnmarkChapterMutation();
  const [keepPlace] = useKeepReadingPlaceMutation();
  const [asking, setAsking] = useState(false);
  const [latest] = readings;
  const readToday = readings.some(({ day }) => day === today);

  async function mark() {
    setAsking(false);
    await Promise.all([markRead(address), keepPlace(placeAfter(address))]);
  }

  async function unmark(todayOnly: boolean) {
    setAsking(false);
    await unmarkChapter({ ...address, todayOnly });
  }

  if (isLoading) return null;
  return (
    <>
      <Button
        aria-live="polite"
        kind={latest ? 'plain' : 'tinted'}
        icon={latest && Check}
        label={latest ? `Read ${whenRead(latest.day, today)}` : 'Mark read'}
        onPress={latest ? () => setAsking(true) : mark}
      />
      {asking && (
        <Dialog
          title={`${chapterTitle(address)} is marked read`}
          message={describeUnmarking(readings, today)}
          onClose={() => setAsking(false)}
        >
          {!readToday && <Button kind="tinted" label="Mark read again today" onPress={mark} />}
          {readToday && readings.length > 1 && (
            <Button kind="tinted" label="Unmark today only" onPress={() => unmark(true)} />
          )}
          <Button kind="danger" label="Unmark" onPress={() => unmark(false)} />
        </Dialog>
      )}
    </>
  );
}
