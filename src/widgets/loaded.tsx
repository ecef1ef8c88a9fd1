import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppSelector } from '../state/hooks';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { EmptyState } from '../ui/empty-state';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

export interface Query<Data> {
  currentData?: Data;
  error?: { message?: string };
  refetch: () => unknown;
}

/** Keeps the last answer up while the next is read, so that nothing blinks or loses the focus. */
export const keepingLast = <Data,>(query: Query<Data> & { data?: Data }): Query<Data> => ({
  ...query,
  currentData: query.error ? undefined : query.data,
});

/** Most queries answer sooner than this, and a spinner would only flicker. */
const PATIENCE_MS = 400;

function Waiting() {
  const { colours } = useTheme();
  const download = useAppSelector((state) => state.session.contentDownload);
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!slow) return null;
  if (download === null || download === 1) {
    return (
      <ActivityIndicator aria-label="Loading" color={colours.accent} style={{ padding: 24 }} />
    );
  }
  return (
    <Card>
      <Text variant="label">Fetching the Bible and the library</Text>
      <ProgressBar label="Download" fraction={download} />
      <Text variant="caption">This happens once. Afterwards everything works offline.</Text>
    </Card>
  );
}

/** Draws a query's data, or else its loading or failed state. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error) return <Waiting />;
  return (
    <EmptyState title="This could not be loaded" message={query.error.message}>
      <Button kind="tinted" label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
