import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import type { HostInstance } from 'react-native';

import type { NumberedVerse } from '../../domain/bible/numbering';
import { useNotice } from '../../state/hooks';
import { moveFocus } from '../../ui/move-focus';
import type { VerseSheet } from './verse-sheet';

interface Opened {
  Sheet: typeof VerseSheet;
  verse: NumberedVerse;
  control: HostInstance | null;
}

export type OpenVerse = (verse: NumberedVerse, control: HostInstance | null) => void;

/** The sheet's code is fetched at the first tap, which keeps Reanimated out of start-up. */
export function useVerseSheet() {
  const [opened, setOpened] = useState<Opened | null>(null);
  const notify = useNotice();
  if (!useIsFocused() && opened) setOpened(null);

  const open: OpenVerse = useCallback(
    (verse, control) => {
      import('../reanimated').then(
        (loaded) => setOpened((already) => already ?? { Sheet: loaded.VerseSheet, verse, control }),
        () => notify('The commentary could not be opened. Tap the verse to try again.'),
      );
    },
    [notify],
  );

  const control = opened?.control;
  useEffect(() => (control ? () => moveFocus(control) : undefined), [control]);

  return {
    open,
    openKey: opened?.verse.key,
    sheet: opened && <opened.Sheet verse={opened.verse} onClose={() => setOpened(null)} />,
  };
}
