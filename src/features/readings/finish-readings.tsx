import { useFinishPracticeMutation, useHabitsQuery } from '../../state/habits';
import { useNotice } from '../../state/hooks';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column } from '../../ui/layout';
import { MakeHabit } from '../../widgets/make-habit';

/** Whichever date's readings they were, they were read today. */
export function FinishReadings() {
  const [finishPractice, { isLoading, isSuccess }] = useFinishPracticeMutation();
  const linked = useHabitsQuery().data?.filter(
    ({ link, archived }) => link === 'scripture' && !archived,
  );
  const notify = useNotice();

  async function finish() {
    const { error } = await finishPractice('scripture');
    if (error) return;
    if (linked?.length) notify(`Ticked for today: ${linked.map(({ name }) => name).join(', ')}`);
    goBack();
  }

  return (
    <Column gap={4}>
      <Button label="I have read these" disabled={isLoading || isSuccess} onPress={finish} />
      {linked?.length === 0 && <MakeHabit name="Daily readings" link="scripture" />}
    </Column>
  );
}
