import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import type { Practice } from '../domain/habits/practice';
import { Button } from '../ui/button';

export function MakeHabit({ name, link }: { name: string; link: Practice }) {
  return (
    <Button
      kind="plain"
      icon={Repeat}
      label="Make this a habit"
      onPress={() => router.navigate({ pathname: '/habits/new', params: { name, link } })}
    />
  );
}
