'use dom';

import { useFonts } from 'expo-font';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';

import { FONT_FILES } from '../../ui/fonts';
import { ThemeContext, type Theme } from '../../ui/theme';
import { EditorPage, type EditorPageProps } from './editor-page';

interface Props extends EditorPageProps {
  theme: Theme;
  /**
   * A call and not a value: a phone that is short of memory reloads the web view with the props
   * that it first had, and that older text would then be saved over the newer.
   */
  readBody: () => Promise<string>;
  dom?: DOMProps;
}

/** On phones this runs in a web view, which shares neither the app's contexts nor its fonts. */
export default function Editor({ theme, readBody, ...page }: Props) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [initialHtml, setInitialHtml] = useState<string>();
  const read = useEffectEvent(readBody);
  useEffect(() => {
    void read().then(setInitialHtml);
  }, []);

  if (initialHtml === undefined || !(fontsLoaded || fontError)) return null;
  return (
    <ThemeContext value={theme}>
      <EditorPage {...page} initialHtml={initialHtml} />
    </ThemeContext>
  );
}
