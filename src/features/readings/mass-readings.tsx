import type { Mass } from '../../domain/liturgy/mass';
import { useFinishPracticeMutation } from '../../state/habits';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { Column } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Passage } from '../../widgets/passage/passage';

export function MassReadings({ mass }: { mass: Mass }) {
  const [finishPractice, { isLoading, isSuccess }] = useFinishPracticeMutation();

  async function finish() {
    const { error } = await finishPractice('scripture');
    if (!error) goBack();
  }

  return (
    <Column gap={20}>
      {mass.readings.map(({ label, citations: [citation = ''] }, index) => (
        <Section key={index} title={label}>
          <Text variant="heading">{citation}</Text>
          <Passage citation={citation} />
        </Section>
      ))}
      <Text variant="rubric">
        This is the Douay-Rheims. The translation read at Mass is a different one.
      </Text>
      <Button label="I have read these" disabled={isLoading || isSuccess} onPress={finish} />
    </Column>
  );
}
