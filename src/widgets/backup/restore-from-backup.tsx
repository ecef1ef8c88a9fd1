import { Button } from '../../ui/button';
import { useImport } from './use-import';

/** For onboarding, which ends by itself once the backup is in. */
export function RestoreFromBackup() {
  const { begin, reading, dialog } = useImport();
  return (
    <>
      <Button
        kind="plain"
        label={reading ? 'Opening the file…' : 'Restore from a backup'}
        onPress={begin}
      />
      {dialog}
    </>
  );
}
