import { lazy, Suspense } from 'react';
import { ActivityIndicator, Platform, useWindowDimensions, View } from 'react-native';

import { LONGEST_ENTRY, type JournalDraft } from '../../domain/journal/journal-entry';
import { formatCount } from '../../domain/plural';
import { useNotice } from '../../state/hooks';
import { makeStyles, useTheme } from '../../ui/theme';
import type { Autosave } from './autosave';

// The sanitiser comes with the editor, so that no save waits for a download.
const Editor = lazy(async () => {
  const [editor] = await Promise.all([
    import('./editor'),
    import('../../domain/journal/sanitise-html'),
  ]);
  return editor;
});

// The page scrolls inside the web view, above its toolbar, and the screen keeps both clear of the keyboard.
const WEB_VIEW = {
  style: { flex: 1 },
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  contentInsetAdjustmentBehavior: 'never',
} as const;

interface Props {
  autosave: Autosave<JournalDraft>;
  writing: boolean;
  onWriting: (writing: boolean) => void;
}

export function EntryBody({ autosave, writing, onWriting }: Props) {
  const styles = useStyles();
  const theme = useTheme();
  const notify = useNotice();
  const { fontScale } = useWindowDimensions();
  // Android's web view follows the system's text size by itself.
  const systemScale = Platform.OS === 'ios' ? fontScale : 1;
  return (
    <View style={styles.body}>
      <Suspense
        fallback={
          <ActivityIndicator
            aria-label="Loading"
            color={theme.colours.accent}
            style={styles.waiting}
          />
        }
      >
        <Editor
          dom={WEB_VIEW}
          theme={theme}
          fontSize={theme.readingSize * theme.textScale * systemScale}
          writing={writing}
          onWriting={onWriting}
          readBody={async () => autosave.read().bodyHtml}
          onChange={(bodyHtml) => autosave.change({ bodyHtml })}
          onTooLong={() =>
            notify(
              `That was not added. An entry holds ${formatCount(LONGEST_ENTRY)} characters, so continue in a new one.`,
            )
          }
        />
      </Suspense>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  body: { flex: 1, borderTopWidth: 1, borderColor: colours.line },
  waiting: { padding: 24 },
}));
