import { useLocalSearchParams } from 'expo-router';

import { usePrayer } from '../../state/prayers';
import { NotFound } from '../../ui/not-found';
import { ScreenFrame } from '../../ui/screen';
import { Loaded } from '../../widgets/loaded';
import { GuidedPrayer } from './guided-prayer';
import { PrayerPage } from './prayer-page';
import { SilentPrayer } from './silent-prayer';

const FORMS = { page: PrayerPage, guided: GuidedPrayer, timed: SilentPrayer };

export function PrayerScreen() {
  const query = usePrayer(String(useLocalSearchParams().id));
  // `data` outlasts the query's change of day, so that midnight does not restart a prayer.
  const prayer = query.data;

  if (prayer === null) return <NotFound what="prayer" parent="/prayers" />;
  if (!prayer) {
    return (
      <ScreenFrame parent="/prayers">
        <Loaded query={query}>{() => null}</Loaded>
      </ScreenFrame>
    );
  }
  const Form = FORMS[prayer.form];
  return <Form key={prayer.id} prayer={prayer} />;
}
