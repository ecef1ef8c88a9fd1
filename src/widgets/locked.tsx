import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { LockedFeature } from '../domain/access';
import { useIsSubscriber } from '../state/hooks';

function ToPaywall({ feature }: { feature: LockedFeature }) {
  const next = useUnstableGlobalHref();
  return <Redirect href={{ pathname: '/paywall', params: { feature, next } }} />;
}

/**
 * Wraps a screen, so that a tap and a deep link meet the same lock. A subscription that lapses
 * while the screen is open interrupts nothing.
 */
export function Locked({ feature, children }: { feature: LockedFeature; children: ReactNode }) {
  const isSubscriber = useIsSubscriber();
  const [wasSubscriber] = useState(isSubscriber);
  return isSubscriber || wasSubscriber ? children : <ToPaywall feature={feature} />;
}
