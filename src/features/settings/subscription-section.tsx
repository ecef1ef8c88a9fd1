import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { formatDate } from '../../domain/day-format';
import { stampAt } from '../../domain/moment';
import { useAppSelector, useIsSubscriber, useNotice } from '../../state/hooks';
import { RowCard } from '../../ui/card';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { usePurchase } from '../../widgets/use-purchase';

function StatusRow() {
  const isSubscriber = useIsSubscriber();
  const expiresAt = useAppSelector((state) => state.session.entitlement.expiresAt);
  const utcOffsetMinutes = useAppSelector((state) => state.session.moment.utcOffsetMinutes);
  const expiry =
    expiresAt && formatDate(stampAt({ epochMs: Date.parse(expiresAt), utcOffsetMinutes }, 0).day);

  if (isSubscriber) {
    return <Row icon={KeyRound} title="Subscribed" detail={expiry && `Until ${expiry}`} />;
  }
  return (
    <Row
      icon={KeyRound}
      title="Not subscribed"
      detail={
        expiry ? `Ended ${expiry}. All that you recorded is still yours.` : 'See what it unlocks'
      }
      onPress={() => router.push('/paywall')}
    />
  );
}

export function SubscriptionSection() {
  const notify = useNotice();
  const isSubscriber = useIsSubscriber();
  const { busy, problem, restore } = usePurchase();

  async function restoreAndTell() {
    if (await restore()) notify('Your subscription is active.');
    else if (isSubscriber) notify('Purchase not completed. Your subscription is unchanged.');
  }

  return (
    <Section title="Subscription">
      <RowCard>
        <StatusRow />
        <Row
          role="button"
          icon={RotateCcw}
          title="Restore purchases"
          disabled={busy}
          onPress={restoreAndTell}
        />
      </RowCard>
      {problem && !isSubscriber && (
        <Text role="alert" variant="caption" tone="danger">
          {problem}
        </Text>
      )}
    </Section>
  );
}
