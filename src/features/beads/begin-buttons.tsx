import { router } from 'expo-router';

import type { DevotionRef } from '../../domain/prayer/devotion';
import { useForgetPrayerPlaceMutation, useUnfinishedPrayersQuery } from '../../state/prayer-places';
import { Button } from '../../ui/button';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { playerRoute } from '../../widgets/unfinished-prayers';

export function BeginButtons({ kind, id }: DevotionRef) {
  const [forget] = useForgetPrayerPlaceMutation();
  const left = useUnfinishedPrayersQuery().data?.find(
    (prayer) => prayer.kind === kind && prayer.id === id,
  );
  return (
    <>
      {left && (
        <Line gap={4} wrap>
          <Column fill style={{ minWidth: 120 }}>
            <Text variant="caption">{left.place}</Text>
          </Column>
          <Button kind="plain" label="Start afresh" onPress={() => forget({ kind, id })} />
        </Line>
      )}
      <Button
        label={left ? 'Continue' : 'Begin'}
        onPress={() => router.navigate(playerRoute({ kind, id }))}
      />
    </>
  );
}
