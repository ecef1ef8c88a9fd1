import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
} from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import { placeAfter } from '../../../domain/bible/addresses';
import { createScrollTracker } from '../../../domain/bible/scroll-tracker';
import type { ChapterAddress } from '../../../domain/scripture/chapters';
import type { Verse } from '../../../domain/scripture/passage';
import { useMarkChapterReadMutation, useTurnToChapterMutation } from '../../../state/bible';
import { usePlaceKeeper } from './use-place-keeper';

/**
 * Lands on the linked verse, holds the page still as its type changes, keeps the person's place
 * and marks the chapter read at its end. `linkedIndex` is -1 when no verse was linked.
 */
export function useChapterScroll(address: ChapterAddress, verses: Verse[], linkedIndex: number) {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  // A link to the first verse shows the heading too.
  const landing = linkedIndex > 0 ? linkedIndex + 1 : 0;
  const [tracker] = useState(() => createScrollTracker(verses.length, landing));
  const [pinned, setPinned] = useState<{ y: number } | null>(null);
  const [markRead] = useMarkChapterReadMutation();
  const [turnTo] = useTurnToChapterMutation();
  const keepPlace = usePlaceKeeper();
  // Once a visit, so that a chapter which was then unmarked stays so.
  const marked = useRef(false);

  // Looking up a verse does not move the place. Reading on from it does.
  useEffect(() => {
    if (linkedIndex < 0) void turnTo(address);
  }, [address, linkedIndex, turnTo]);

  useLayoutEffect(() => {
    if (pinned) scrollView.current?.scrollTo({ ...pinned, animated: false });
  }, [pinned]);

  const measureVerse = useCallback(
    (index: number, height: number) => {
      const y = tracker.measure(index + 1, height);
      if (y !== null) setPinned({ y });
    },
    [tracker],
  );
  const measureHeading = (event: LayoutChangeEvent) =>
    measureVerse(-1, event.nativeEvent.layout.height);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const moved = tracker.scroll({
      offset: nativeEvent.contentOffset.y,
      height: nativeEvent.layoutMeasurement.height,
      contentHeight: nativeEvent.contentSize.height,
    });
    if (!moved) return;
    if (moved.arrives && !marked.current) {
      marked.current = true;
      void markRead(address);
    }
    const place = moved.finished ? placeAfter(address) : verses[moved.verseIndex]?.key;
    if (place) void keepPlace(place);
  }

  const landed = landing === 0 || pinned !== null;
  return { scrollView, landed, onScroll, measureHeading, measureVerse };
}
