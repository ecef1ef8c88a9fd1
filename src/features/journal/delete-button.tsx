import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

export function DeleteButton({ onDelete }: { onDelete: () => unknown }) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <IconButton label="Delete entry" icon={Trash} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Delete this entry?"
          message="It will be erased from this device. This cannot be undone."
          onClose={() => setAsking(false)}
        >
          <Button kind="danger" label="Delete" onPress={confirm} />
        </Dialog>
      )}
    </>
  );
}
