import { useState } from 'react';
import { ScrollView } from 'react-native';

import { splitAtHeadings, type Prayer } from '../../domain/prayer/prayer';
import { Column } from '../../ui/layout';
import { ScreenFrame, ScreenTitle, useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Pager } from '../../widgets/pager';
import { Paragraphs } from '../../widgets/prayer-text';
import { usePrayerTime } from '../../widgets/use-prayer-time';
import { useStayAwake } from '../../widgets/use-stay-awake';
import { Colophon } from './colophon';
import { FavouriteButton } from './favourite-button';
import { useFinishPrayer } from './use-finish-prayer';

const LONGEST_ON_A_STEP = 10 * 60;

/** A long prayer, one heading at a time: the examen or the Stations. */
export function GuidedPrayer({ prayer }: { prayer: Prayer }) {
  const styles = useScreenStyles();
  const [index, setIndex] = useState(0);
  const readTime = usePrayerTime(undefined, LONGEST_ON_A_STEP);
  const finish = useFinishPrayer(prayer.id, readTime);
  useStayAwake(index, LONGEST_ON_A_STEP);

  const pages = splitAtHeadings(prayer.wording.english);
  const { eyebrow, title, paragraphs } = pages[index]!;
  const isLast = index === pages.length - 1;

  function turnTo(page: number) {
    readTime();
    setIndex(page);
  }

  const footer = (
    <Pager
      index={index}
      count={pages.length}
      lastLabel="Finish"
      onPrevious={index > 0 ? () => turnTo(index - 1) : undefined}
      onNext={isLast ? finish : () => turnTo(index + 1)}
    />
  );

  return (
    <ScreenFrame
      parent="/prayers"
      bar={
        <Text variant="eyebrow" tone="quiet" centred>
          {prayer.title}
        </Text>
      }
      actions={<FavouriteButton prayerId={prayer.id} />}
      footer={footer}
    >
      <Column fill aria-live="polite">
        <ScrollView
          key={index}
          tabIndex={0}
          contentContainerStyle={[styles.column, { gap: 16, paddingTop: 12 }]}
        >
          <ScreenTitle eyebrow={eyebrow} title={title} />
          <Paragraphs paragraphs={paragraphs} />
          {index === 0 && <Colophon prayer={prayer} />}
        </ScrollView>
      </Column>
    </ScreenFrame>
  );
}
