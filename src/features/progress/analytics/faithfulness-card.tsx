import type { Report } from '../../../data/analytics/report';
import type { Faithfulness } from '../../../domain/analytics/faithfulness';
import { formatCount, plural } from '../../../domain/plural';
import { Text } from '../../../ui/text';
import { FigureCard } from './figure-card';
import { Share } from './share';

function describe({ kept, due, extra }: Faithfulness) {
  if (due === 0) return extra ? `Kept ${plural(extra, 'time')}` : 'Nothing to count';
  return `${kept} of ${due}${extra ? `, and ${extra} besides` : ''}`;
}

export function FaithfulnessCard({ habits }: Pick<Report, 'habits'>) {
  const sum = (figure: 'kept' | 'due') => habits.reduce((total, habit) => total + habit[figure], 0);
  const headline = sum('due')
    ? `Kept ${formatCount(sum('kept'))} of ${plural(sum('due'), 'time')}`
    : 'Nothing to count';
  return (
    <FigureCard title="Faithfulness" headline={headline}>
      {habits.map((habit) => (
        <Share
          key={habit.id}
          name={habit.archived ? `${habit.name} (archived)` : habit.name}
          figure={describe(habit)}
          fraction={habit.due ? habit.kept / habit.due : undefined}
        />
      ))}
      <Text variant="rubric">
        {habits.length > 0
          ? 'Each day goes by the schedule that it had. Nothing is counted as missed until its day, week or month is over.'
          : 'Habits that you add on Today appear here.'}
      </Text>
    </FigureCard>
  );
}
