import { plural } from '../../domain/plural';
import { cupFill } from '../../domain/progress/rules';
import { DailyCup } from '../../widgets/daily-cup';
import { GrowthCard } from './growth-card';

function describe(ticks: number, targeted: number) {
  if (targeted === 0) {
    return { standing: 'Nothing due today', growth: 'It fills as you keep the habits of the day.' };
  }
  if (ticks >= targeted) {
    return {
      standing: 'Full today',
      growth: 'Your habits have filled it. Tomorrow it begins anew.',
    };
  }
  return {
    standing: `${ticks} of ${targeted} today`,
    growth: `It rises with each tick, and is full after ${plural(targeted - ticks, 'more habit')}.`,
  };
}

export function CupCard({ ticks, targeted }: { ticks: number; targeted: number }) {
  return (
    <GrowthCard
      title="Daily Cup"
      {...describe(ticks, targeted)}
      drawing={() => <DailyCup fill={cupFill(ticks, targeted)} size={116} />}
    />
  );
}
