import { router } from 'expo-router';
import { useState } from 'react';

import { canStartOn } from '../../domain/novenas/rules';
import { onDay } from '../../domain/novenas/run';
import { useIsSubscriber, useToday } from '../../state/hooks';
import { useNextFeast, useStartNovenaMutation } from '../../state/novenas';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { IntentionDialog } from './intention-dialog';

/** It goes with its button, once the run is under way. */
function StartDialog({ devotionId, onClose }: { devotionId: string; onClose: () => void }) {
  const today = useToday();
  const dates = useNextFeast(devotionId);
  const [start, { error }] = useStartNovenaMutation();
  return (
    <IntentionDialog title="Start this novena" error={error} onClose={onClose}>
      {(intention) => (
        <>
          <Button label="Start today" onPress={() => start({ devotionId, intention })} />
          {dates && dates.begin !== today && canStartOn(dates.begin, today) && (
            <>
              <Button
                kind="tinted"
                label={`Start ${onDay(dates.begin, today)}`}
                onPress={() => start({ devotionId, intention, startDay: dates.begin })}
              />
              <Text variant="caption" centred>
                It then ends on the eve of the feast.
              </Text>
            </>
          )}
        </>
      )}
    </IntentionDialog>
  );
}

export function StartButton({ devotionId, label }: { devotionId: string; label: string }) {
  const isSubscriber = useIsSubscriber();
  const [asking, setAsking] = useState(false);
  const toPaywall = () => router.navigate({ pathname: '/paywall', params: { feature: 'novenas' } });
  return (
    <>
      <Button label={label} onPress={isSubscriber ? () => setAsking(true) : toPaywall} />
      {asking && <StartDialog devotionId={devotionId} onClose={() => setAsking(false)} />}
    </>
  );
}
