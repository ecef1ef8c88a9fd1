import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { useExamination } from '../../state/mercy';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Keeping } from './keeping';
import { LastConfession } from './last-confession';
import { WentToConfession } from './went-to-confession';

const PAGES = [
  {
    href: '/mercy/summary',
    icon: ScrollText,
    title: 'In the confessional',
    detail: 'Your list, and what to say',
  },
  {
    href: '/mercy/guide',
    icon: Footprints,
    title: 'How to go to confession',
    detail: 'Step by step, even after years',
  },
  { href: '/prayers/act-of-contrition', icon: Heart, title: 'Act of Contrition' },
] as const;

export function MercyScreen() {
  const { marked } = useExamination();
  return (
    <Screen parent="/pray" title="Mercy Moment" subtitle="Prepare for confession, in peace">
      <LastConfession />
      <Button
        label={marked.length > 0 ? 'Continue the examination' : 'Examine my conscience'}
        onPress={() => router.navigate('/mercy/examination')}
      />
      <RowCard>
        {PAGES.map(({ href, ...page }) => (
          <Row key={href} {...page} onPress={() => router.navigate(href)} />
        ))}
      </RowCard>
      <WentToConfession kind="tinted" />
      <Keeping />
    </Screen>
  );
}
