import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { Novena } from '../../domain/novenas/novena';
import { currentRun } from '../../domain/novenas/rules';
import type { NovenaRun } from '../../domain/novenas/run';
import { useToday } from '../../state/hooks';
import { useNovenaQuery } from '../../state/novenas';
import { Found } from '../../widgets/found';

export interface NovenaAndRuns {
  novena: Novena;
  runs: NovenaRun[];
  /** The one that the address names, or else the current one. */
  run?: NovenaRun;
}

/** Ends the address of a novena or of a day. Only a run that has ended needs naming. */
export const runQuery = (run?: NovenaRun) =>
  run && run.status !== 'active' ? `?run=${encodeURIComponent(run.id)}` : '';

/** Finds the novena that the address names. */
export function WithNovena({ children }: { children: (found: NovenaAndRuns) => ReactNode }) {
  const asked = useLocalSearchParams();
  const today = useToday();
  return (
    <Found what="novena" parent="/devotions" query={useNovenaQuery(String(asked.id))}>
      {({ novena, runs }) => {
        const run = runs.find(({ id }) => id === asked.run) ?? currentRun(runs, today);
        return children({ novena, runs, run });
      }}
    </Found>
  );
}
