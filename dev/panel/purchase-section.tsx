import { useState } from 'react';

import type { Outcome, StagedPurchases } from '../staged-purchases';
import { Key, Section } from './parts';

const OUTCOMES: Record<string, Outcome> = {
  Complete: 'completed',
  Refuse: 'refused',
  Cancel: 'cancelled',
  Fail: 'failed',
};

export function PurchaseSection({ purchases }: { purchases: StagedPurchases }) {
  const [staged, setStaged] = useState(purchases.outcome);

  function stage(outcome: Outcome) {
    purchases.stage(outcome);
    setStaged(outcome);
  }

  return (
    <Section title={`Purchases end as: ${staged}`}>
      {Object.entries(OUTCOMES).map(([label, outcome]) => (
        <Key key={label} label={label} onPress={() => stage(outcome)} />
      ))}
    </Section>
  );
}
