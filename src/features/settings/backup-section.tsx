import Download from 'lucide-react-native/icons/download';
import FileBox from 'lucide-react-native/icons/file-box';
import Upload from 'lucide-react-native/icons/upload';

import { formatDate } from '../../domain/day-format';
import { useReplacedDayQuery } from '../../state/backup';
import { useAppDispatch, useSetting } from '../../state/hooks';
import { saveDatabaseFile, useSetAsideFilesQuery } from '../../state/recovery';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useExport } from '../../widgets/backup/use-export';
import { useImport } from '../../widgets/backup/use-import';
import { useTask } from '../../widgets/backup/use-task';
import { ReplacedDataRow } from './replaced-data-row';

export function BackupSection() {
  const dispatch = useAppDispatch();
  const lastExportDay = useSetting('lastExportDay');
  const { data: replacedDay } = useReplacedDayQuery();
  const { data: setAsideFiles } = useSetAsideFilesQuery();
  const exporting = useExport();
  const importing = useImport();
  const { run, failure } = useTask();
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
          detail={importing.reading ? 'Opening the file…' : 'You see what it holds first'}
          onPress={importing.begin}
        />
        {replacedDay ? <ReplacedDataRow day={replacedDay} /> : null}
        {setAsideFiles?.map((name) => (
          <Row
            key={name}
            icon={FileBox}
            title="Save the file that was set aside"
            detail={name}
            onPress={() =>
              run('The file could not be saved', () => dispatch(saveDatabaseFile(name)))
            }
          />
        ))}
      </RowCard>
      <Text variant="caption">
        Your records are in no cloud. If this device is lost, a backup is the only way to get them
        back.
      </Text>
      {exporting.dialog ?? importing.dialog ?? failure}
    </Section>
  );
}
