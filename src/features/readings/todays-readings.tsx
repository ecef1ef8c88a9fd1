import { Redirect } from 'expo-router';

import { useToday } from '../../state/hooks';

export function TodaysReadings() {
  return <Redirect href={`/readings/${useToday()}`} />;
}
