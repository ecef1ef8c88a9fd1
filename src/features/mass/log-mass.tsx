import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { addDays, type Day } from '../../domain/day';
import { useToday } from '../../state/hooks';
import { useIsSaturdayEvening } from '../../state/liturgy';
import { useDayOfMass, useIsMassLoggedQuery } from '../../state/mass-guide';
import { Button } from '../../ui/button';

/** A new entry is dated today, so it is offered only for a Mass that the person can be at now. */
export function LogMass({ day }: { day: Day }) {
  const today = useToday();
  const isLogged = useIsMassLoggedQuery(today).currentData;
  const isAnticipated = useIsSaturdayEvening() && day === addDays(today, 1);
  const isCurrent = [useDayOfMass(), today].includes(day);
  if (!isCurrent && !isAnticipated) return null;
  return isLogged ? (
    <Button
      kind="tinted"
      icon={Check}
      label="Mass is in today’s log"
      onPress={() => router.navigate('/log')}
    />
  ) : (
    <Button label="Log this Mass" onPress={() => router.navigate('/log/new?type=mass')} />
  );
}
