import { useState } from 'react';

import { messageOf } from '../../src/state/api';
import { reloadUserData } from '../../src/state/boot';
import { useAppDispatch, useToday } from '../../src/state/hooks';
import type { AppThunk } from '../../src/state/store';
import { writeSampleHistory } from '../../test/sample-history';
import { Key, Section } from './parts';

const SPANS = { 'One month': 30, 'Ten years': 3653 };

const loadHistory =
  (lastDay: string, days: number): AppThunk =>
  async (dispatch, _getState, context) => {
    await writeSampleHistory(await context.user(), { lastDay, days });
    await dispatch(reloadUserData());
  };

export function HistorySection() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const [status, setStatus] = useState('writes to your data');

  function load(days: number) {
    setStatus('loading');
    dispatch(loadHistory(today, days)).then(
      () => setStatus('loaded'),
      (error: unknown) => setStatus(messageOf(error)),
    );
  }

  return (
    <Section title={`Sample history: ${status}`}>
      {Object.entries(SPANS).map(([label, days]) => (
        <Key key={label} label={label} disabled={status === 'loading'} onPress={() => load(days)} />
      ))}
    </Section>
  );
}
