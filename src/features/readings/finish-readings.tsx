import { useConfirmPracticeMutation, useHabitsQuery } from '../../state/habits';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MakeHabit } from '../../widgets/make-habit';

/** Whichever date's readings they were, they were read today. */
export function FinishReadings() {
  const [confirmPractice, { isLoading, isSuccess }] = useConfirmPracticeMutation();
  const linked = useHabitsQuery().data?.filter(
    ({ link, archived }) => link === 'scripture' && !archived,
  );

  async function confirmReadings() {
    const { error } = await confirmPractice('scripture');
    if (!error) goBack();
  }

  return (
    <Column gap={8}>
      <Button
        label="I have read these"
        disabled={isLoading || isSuccess}
        onPress={confirmReadings}
      />
      {linked?.length === 0 && <MakeHabit name="Daily readings" link="scripture" />}
      {linked?.length ? (
        <Text variant="caption" centred>
          This ticks {linked.map(({ name }) => `“${name}”`).join(' and ')} for today.
        </Text>
      ) : null}
    </Column>
  );
}
