import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { Assignment } from '../data/plans/assignments';
import { citeDay, nameDay } from '../domain/plans/plan';
import { describeDue, dueDay } from '../domain/plans/schedule';
import { plural } from '../domain/plural';
import { useToday } from '../state/hooks';
import { usePlanAssignmentsQuery } from '../state/plans';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';

function AssignmentCard({ plan, run, day }: Assignment) {
  const today = useToday();
  const due = dueDay(run, day.number);
  const detail = day.title ? citeDay(day) : plural(day.minutes, 'minute');
  return (
    <Card onPress={() => router.push(`/plans/${plan.id}/${day.number}`)}>
      <Line>
        <Column fill gap={4}>
          <Text variant="eyebrow">{plan.title}</Text>
          <Text variant="heading">{nameDay(day)}</Text>
          <Text variant="caption">
            Day {day.number} of {plan.dayCount}
            {due > today && `, for ${describeDue(due, today)}`} · {detail}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} tone="quiet" size={18} />
      </Line>
    </Card>
  );
}

/** The next reading of each plan under way. */
export function PlansToday() {
  const { currentData: assignments = [] } = usePlanAssignmentsQuery();
  return assignments.map((each) => <AssignmentCard key={each.plan.id} {...each} />);
}
