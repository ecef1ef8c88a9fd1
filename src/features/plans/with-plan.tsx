import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { PlanWithDays } from '../../domain/plans/plan';
import type { PlanRun } from '../../domain/plans/schedule';
import { usePlanQuery } from '../../state/plans';
import { NotFound } from '../../ui/not-found';
import { ScreenFrame } from '../../ui/screen';
import { Loaded } from '../../widgets/loaded';
import { Locked } from '../../widgets/locked';

export interface PlanAndRun {
  plan: PlanWithDays;
  run: PlanRun | null;
}

/** Finds the plan that the address names. */
export function WithPlan({ children }: { children: (found: PlanAndRun) => ReactNode }) {
  const query = usePlanQuery(String(useLocalSearchParams().id));
  if (query.currentData) return children(query.currentData);
  if (query.currentData === null) return <NotFound what="plan" parent="/plans" />;
  return (
    <ScreenFrame parent="/plans">
      <Loaded query={query}>{() => null}</Loaded>
    </ScreenFrame>
  );
}

/** A record is never locked away, and removing it does not throw the person off its screen. */
export function LockedUnless({ recorded, children }: { recorded: boolean; children: ReactNode }) {
  const [wasRecorded] = useState(recorded);
  return wasRecorded ? children : <Locked feature="plans">{children}</Locked>;
}
