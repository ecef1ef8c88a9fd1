import { useIsFocused, useRoute } from 'expo-router';
import { useEffect, useRef } from 'react';

import type { PageHeadingProps } from './page-heading';
import { Text } from './text';

const APP_NAME = document.title;

/** A browser keeps and syncs titles, so a part that shows the person's own records gives only its name. */
const PERSONAL_PARTS: Partial<Record<string, string>> = {
  index: 'Today',
  habits: 'Habits',
  journal: 'Journal',
  log: 'Service & Mass Log',
  mercy: 'Mercy Moment',
  trivia: 'Trivia',
};

function isFocusLost() {
  const focused = document.activeElement;
  return !focused?.getClientRects().length || focused.matches('body, :disabled, [inert] *');
}

/** Names the browser's tab. Takes a focus that was lost, or gives it back to the control that led away. */
export function PageHeading(props: PageHeadingProps) {
  const isShown = useIsFocused();
  const title = PERSONAL_PARTS[useRoute().name.split('/')[0]!] ?? props.children;
  const heading = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (isShown) document.title = `${title} · ${APP_NAME}`;
  }, [isShown, title]);

  useEffect(() => {
    if (!isShown) return;
    const screen = heading.current?.closest('main');
    const remember = ({ target }: Event) => (lastFocused.current = target as HTMLElement);
    screen?.addEventListener('focusin', remember);
    // Focusing needs a layout, which the next frame makes anyway.
    const frame = requestAnimationFrame(() => {
      for (const { current } of [lastFocused, heading]) {
        if (isFocusLost()) current?.focus({ preventScroll: true });
      }
    });
    return () => {
      cancelAnimationFrame(frame);
      screen?.removeEventListener('focusin', remember);
    };
  }, [isShown]);

  const focusable: object = { ref: heading, tabIndex: -1 };
  return <Text variant="title" {...props} {...focusable} level={1} />;
}
