import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlanWithDays } from '../../domain/plans/plan';
import type { PlanRun } from '../../domain/plans/schedule';
import { usePlanQuery } from '../../state/plans';
import { Found } from '../../widgets/found';

export interface PlanAndRun {
  plan: PlanWithDays;
  run: PlanRun | null;
}

/** Finds the plan that the address names. */
export function WithPlan({ children }: { children: (found: PlanAndRun) => ReactNode }) {
  return (
    <Found what="plan" parent="/plans" query={usePlanQuery(String(useLocalSearchParams().id))}>
      {children}
    </Found>
  );
}
