import { useRef, useState } from 'react';

import { messageOf } from '../../state/api';
import { Dialog } from '../../ui/dialog';
import { Text } from '../../ui/text';

const explain = (message: string) =>
  /disk is full|quota/i.test(message)
    ? 'This device has no free space. Make some room, then try again.'
    : message;

/** Runs one piece of slow work at a time. `failure` is the dialog that says why it failed. */
export function useTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<{ title: string; message: string } | null>(null);

  async function run(titleIfFailed: string, work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      setProblem({ title: titleIfFailed, message: explain(messageOf(error)) });
    }
    running.current = false;
    setBusy(false);
  }

  const failure = problem && (
    <Dialog {...problem} closeLabel="Close" onClose={() => setProblem(null)}>
      <Text tone="quiet">Your records have not changed.</Text>
    </Dialog>
  );
  return { run, busy, failure };
}
