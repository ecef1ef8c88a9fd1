import Download from 'lucide-react-native/icons/download';
import FileBox from 'lucide-react-native/icons/file-box';
import Upload from 'lucide-react-native/icons/upload';

import { formatDate } from '../../domain/day-format';
import { useReplacedDayQuery } from '../../state/backup';
import { useSetting } from '../../state/hooks';
import { useSetAsideFilesQuery } from '../../state/recovery';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useExport } from '../../widgets/backup/use-export';
import { useImport } from '../../widgets/backup/use-import';
import { useSaveDatabase } from '../../widgets/backup/use-save-database';
import { ReplacedDataRow } from './replaced-data-row';

export function BackupSection() {
  const lastExportDay = useSetting('lastExportDay');
  const { data: replacedDay } = useReplacedDayQuery();
  const { data: setAsideFiles } = useSetAsideFilesQuery();
  const exporting = useExport();
  const importing = useImport();
  const saving = useSaveDatabase();
  return (
    <Section title="Backup">
      <RowCard>
        <Row
          icon={Upload}
          title="Export a backup"
          detail={lastExportDay ? `Last exported ${formatDate(lastExportDay)}` : 'Never exported'}
          onPress={exporting.begin}
        />
        <Row
          icon={Download}
          title="Import a backup"
          detail={importing.reading ? 'Opening the file…' : 'From this device or another'}
          onPress={importing.begin}
        />
        {replacedDay ? <ReplacedDataRow day={replacedDay} /> : null}
        {setAsideFiles?.map((name) => (
          <Row
            key={name}
            icon={FileBox}
            title="Save the file that was set aside"
            detail={name}
            onPress={() => saving.begin(name)}
          />
        ))}
      </RowCard>
      <Text variant="caption">
        Your records are in no cloud. If this device is lost, a backup is the only way to get them
        back.
      </Text>
      {exporting.dialog ?? importing.dialog ?? saving.dialog}
    </Section>
  );
}
