import { isExportDue } from '../../domain/backup/suggestion';
import { formatDate } from '../../domain/day-format';
import { useFirstUnsavedDayQuery } from '../../state/backup';
import { useSetting, useToday } from '../../state/hooks';
import { useChangeSettingsMutation } from '../../state/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useExport } from './use-export';

function Suggestion({ since }: { since: string }) {
  const today = useToday();
  const [changeSettings] = useChangeSettingsMutation();
  const { begin, dialog } = useExport();
  return (
    <Card>
      <Text variant="eyebrow" level={2}>
        Keep a copy
      </Text>
      <Text tone="quiet">What you have recorded since {since} is only on this device.</Text>
      <Line wrap gap={4} style={{ marginTop: 4 }}>
        <Button kind="tinted" label="Export a backup" onPress={begin} />
        <Button
          kind="plain"
          label="Not now"
          onPress={() => changeSettings({ exportDeclinedDay: today })}
        />
      </Line>
      {dialog}
    </Card>
  );
}

/** Draws nothing until a month's records are in no backup. */
export function ExportSuggestion() {
  const today = useToday();
  const declinedDay = useSetting('exportDeclinedDay');
  const { currentData: firstUnsaved } = useFirstUnsavedDayQuery(useSetting('lastExportDay'));
  if (!firstUnsaved || !isExportDue(firstUnsaved, declinedDay, today)) return null;
  return <Suggestion since={formatDate(firstUnsaved)} />;
}
