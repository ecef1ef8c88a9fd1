import { useLocalSearchParams } from 'expo-router';

import { usePrayer } from '../../state/prayers';
import { Found } from '../../widgets/found';
import { GuidedPrayer } from './guided-prayer';
import { PrayerPage } from './prayer-page';
import { SilentPrayer } from './silent-prayer';

const FORMS = { page: PrayerPage, guided: GuidedPrayer, timed: SilentPrayer };

export function PrayerScreen() {
  const query = usePrayer(String(useLocalSearchParams().id));
  // `data` outlasts the query's change of day, so that midnight does not restart a prayer.
  return (
    <Found what="prayer" parent="/prayers" query={{ ...query, currentData: query.data }}>
      {(prayer) => {
        const Form = FORMS[prayer.form];
        return <Form key={prayer.id} prayer={prayer} />;
      }}
    </Found>
  );
}
