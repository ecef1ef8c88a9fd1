import { router } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { fitsStates, markedIn, type Category } from '../../domain/mercy/examination';
import {
  useExamination,
  useExaminationCategoriesQuery,
  useSavedExaminationQuery,
} from '../../state/mercy';
import { Button, IconButton } from '../../ui/button';
import { ScreenFrame, useScreenStyles } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Found } from '../../widgets/found';
import { Pager } from '../../widgets/pager';
import { CategoryPage } from './category-page';
import { ContentsPage } from './contents-page';

function Examination({ all }: { all: Category[] }) {
  const styles = useScreenStyles();
  const { states, marked } = useExamination();
  // Not in the address, since a browser's history would show where someone lingered.
  const [open, turnTo] = useState<Category>();
  const categories = all.filter(
    (category) =>
      category === open || fitsStates(category, states) || markedIn(category, marked).length > 0,
  );
  const index = open ? categories.indexOf(open) : -1;
  const next = categories[index + 1];
  const place = `${index + 1} of ${categories.length}`;

  const footer = open ? (
    <Pager
      index={index}
      count={categories.length}
      lastLabel="See my list"
      onPrevious={() => turnTo(categories[index - 1])}
      onNext={() => (next ? turnTo(next) : router.navigate('/mercy/summary'))}
    />
  ) : (
    <Button label="Begin" onPress={() => turnTo(next)} />
  );

  return (
    <ScreenFrame
      parent="/mercy"
      bar={
        open && (
          <Text variant="eyebrow" tone="quiet" centred aria-live="polite">
            Part {place}
          </Text>
        )
      }
      actions={
        open && <IconButton label="All parts" icon={List} onPress={() => turnTo(undefined)} />
      }
      footer={footer}
    >
      <ScrollView key={open?.id} contentContainerStyle={[styles.column, styles.spaced]}>
        {open ? (
          <CategoryPage category={open} />
        ) : (
          <ContentsPage categories={categories} onOpen={turnTo} />
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

export function ExaminationScreen() {
  const categories = useExaminationCategoriesQuery();
  const frame = { what: 'examination', parent: '/mercy' } as const;
  // A tick made before the saved ones were read would hide them.
  return (
    <Found query={useSavedExaminationQuery()} {...frame}>
      {() => (
        <Found query={categories} {...frame}>
          {(all) => <Examination all={all} />}
        </Found>
      )}
    </Found>
  );
}
