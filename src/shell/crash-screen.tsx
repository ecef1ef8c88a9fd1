import { router, usePathname, type ErrorBoundaryProps } from 'expo-router';

import { Button } from '../ui/button';
import { goBack } from '../ui/go-back';
import { FaultPage } from './fault-page';

const SAFE = 'What you have saved is safe.';

/** Stands in for one screen. Those behind it are still there to go back to. */
export function CrashedScreen({ error, retry }: ErrorBoundaryProps) {
  const isToday = usePathname() === '/';
  return (
    <FaultPage title="This screen could not be shown" message={SAFE} cause={error.message}>
      {(!isToday || router.canGoBack()) && <Button label="Go back" onPress={() => goBack()} />}
      <Button kind="tinted" label="Try again" onPress={retry} />
      {isToday && (
        <Button kind="plain" label="Settings and backup" onPress={() => router.push('/settings')} />
      )}
    </FaultPage>
  );
}

/** For when the navigator itself has failed. */
export function CrashedApp({ error, retry }: ErrorBoundaryProps) {
  return (
    <FaultPage title="Something went wrong" message={SAFE} cause={error.message}>
      <Button label="Try again" onPress={retry} />
    </FaultPage>
  );
}
