import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';

import { describeRun, type NovenaRun } from '../../domain/novenas/run';
import { useToday } from '../../state/hooks';
import { useSetNovenaIntentionMutation } from '../../state/novenas';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { NovenaCandles } from '../../widgets/novena-candles';
import { IntentionDialog } from './intention-dialog';

function EditIntention({ run, onClose }: { run: NovenaRun; onClose: () => void }) {
  const [setIntention, { error }] = useSetNovenaIntentionMutation();

  async function save(intention: string) {
    const result = await setIntention({ runId: run.id, intention });
    if (!result.error) onClose();
  }

  return (
    <IntentionDialog title="Your intention" saved={run.intention} error={error} onClose={onClose}>
      {(intention) => <Button label="Save" onPress={() => save(intention)} />}
    </IntentionDialog>
  );
}

/** How far a run has come, and what it is prayed for. */
export function RunCard({ run }: { run: NovenaRun }) {
  const today = useToday();
  const [editing, setEditing] = useState(false);
  return (
    <Card style={{ paddingBottom: 6 }}>
      <Column gap={4} style={{ alignItems: 'center', paddingVertical: 8 }}>
        <NovenaCandles run={run} width={280} />
        <Text variant="heading" centred style={{ marginTop: 10 }}>
          {describeRun(run, today)}
        </Text>
        <Text variant="caption" centred>
          {run.status === 'completed'
            ? 'It has a rose in your Faith Garden.'
            : `${run.prayed.length} of 9 days prayed`}
        </Text>
      </Column>
      <Divider />
      {run.intention !== '' && (
        <Text variant="rubric" tone="text" centred style={{ marginTop: 8 }}>
          {run.intention}
        </Text>
      )}
      <Button
        kind="plain"
        icon={PenLine}
        label={run.intention ? 'Edit the intention' : 'Add an intention'}
        onPress={() => setEditing(true)}
      />
      {editing && <EditIntention run={run} onClose={() => setEditing(false)} />}
    </Card>
  );
}
