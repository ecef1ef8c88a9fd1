import { useLocalSearchParams } from 'expo-router';

import type { DevotionRef } from '../../domain/prayer/devotion';
import { usePrayerPlaceQuery } from '../../state/prayer-places';
import { useBeadDevotionQuery } from '../../state/prayers';
import { NotFound } from '../../ui/not-found';
import { ScreenFrame } from '../../ui/screen';
import { Loaded, type Query } from '../../widgets/loaded';
import { Locked } from '../../widgets/locked';
import { Player } from './player/player';

function PlayerScreen({ kind }: Pick<DevotionRef, 'kind'>) {
  const id = String(useLocalSearchParams().id);
  const devotion = useBeadDevotionQuery({ kind, id });
  const place = usePrayerPlaceQuery({ kind, id });

  if (devotion.currentData === null) {
    return <NotFound what={kind === 'rosary' ? 'mysteries' : kind} parent="/pray" />;
  }
  if (devotion.currentData && place.currentData !== undefined) {
    return <Player key={id} devotion={devotion.currentData} saved={place.currentData} />;
  }
  const awaited: Query<unknown> = devotion.currentData ? place : devotion;
  return (
    <ScreenFrame parent="/pray">
      <Loaded query={awaited}>{() => null}</Loaded>
    </ScreenFrame>
  );
}

export function RosaryPlayerScreen() {
  return (
    <Locked feature="rosary">
      <PlayerScreen kind="rosary" />
    </Locked>
  );
}

export function ChapletPlayerScreen() {
  return <PlayerScreen kind="chaplet" />;
}
