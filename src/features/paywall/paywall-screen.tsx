import { Redirect, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flame from 'lucide-react-native/icons/flame';
import PenLine from 'lucide-react-native/icons/pen-line';
import Rose from 'lucide-react-native/icons/rose';

import { LOCKED_FEATURES, type LockedFeature } from '../../domain/access';
import { useIsSubscriber } from '../../state/hooks';
import { Button } from '../../ui/button';
import { RowCard } from '../../ui/card';
import { goBack } from '../../ui/go-back';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { usePurchase } from '../../widgets/use-purchase';

const ICONS = {
  rosary: Rose,
  novenas: Flame,
  plans: BookOpen,
  newJournalEntry: PenLine,
  analytics: ChartLine,
};

/** A link must not be able to send someone out of the app by way of the Paywall. */
const isInApp = (href: unknown): href is string =>
  typeof href === 'string' && /^\/[a-z]/.test(href);

export function PaywallScreen() {
  const { feature: wanted, next } = useLocalSearchParams();
  const isSubscriber = useIsSubscriber();
  const { busy, problem, subscribe, restore } = usePurchase();
  if (isSubscriber && isInApp(next)) return <Redirect href={next} />;

  const features = (Object.keys(LOCKED_FEATURES) as LockedFeature[]).sort(
    (one, other) => Number(other === wanted) - Number(one === wanted),
  );
  const thenReturn = (attempt: () => Promise<boolean>) => async () => {
    if ((await attempt()) && !isInApp(next)) goBack();
  };

  const offer = (
    <>
      {problem && (
        <Text role="alert" tone="danger" centred>
          {problem}
        </Text>
      )}
      <Button label="Subscribe" disabled={busy} onPress={thenReturn(subscribe)} />
      <Button kind="plain" label="Restore" disabled={busy} onPress={thenReturn(restore)} />
    </>
  );
  return (
    <Screen
      parent="/"
      eyebrow="Annual subscription"
      title="Go deeper in prayer"
      subtitle="No payment is taken. Subscribing unlocks these on this device for a year."
      footer={isSubscriber ? <Text centred>Your subscription is active.</Text> : offer}
    >
      <RowCard>
        {features.map((feature) => (
          <Row key={feature} icon={ICONS[feature]} {...LOCKED_FEATURES[feature]} />
        ))}
      </RowCard>
      <Text variant="caption">
        Habits, the readings, the Bible, the prayer book and the library are always free. Whatever
        you have recorded stays yours, with or without a subscription.
      </Text>
    </Screen>
  );
}
