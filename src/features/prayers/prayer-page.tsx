import { paragraphsIn, type Prayer } from '../../domain/prayer/prayer';
import { useSetting } from '../../state/hooks';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { PrayerLanguage } from '../../widgets/prayer-language';
import { Paragraphs } from '../../widgets/prayer-text';
import { ReadingSizeButton } from '../../widgets/reading-size';
import { RecordButton } from '../../widgets/record-button';
import { usePrayerTime } from '../../widgets/use-prayer-time';
import { useStayAwake } from '../../widgets/use-stay-awake';
import { Colophon } from './colophon';
import { FavouriteButton } from './favourite-button';
import { useFinishPrayer } from './use-finish-prayer';

const AWAKE_SECONDS = 5 * 60;

export function PrayerPage({ prayer }: { prayer: Prayer }) {
  const language = useSetting('prayerLanguage');
  const finish = useFinishPrayer(prayer.id, usePrayerTime());
  useStayAwake(0, AWAKE_SECONDS);
  return (
    <Screen
      parent="/prayers"
      title={prayer.title}
      subtitle={prayer.summary}
      actions={
        <>
          <FavouriteButton prayerId={prayer.id} />
          <ReadingSizeButton />
        </>
      }
      footer={<RecordButton label="I have prayed this" onPress={finish} />}
    >
      {prayer.wording.latin && <PrayerLanguage />}
      <Column style={{ marginTop: 8 }}>
        <Paragraphs paragraphs={paragraphsIn(prayer.wording, language)} />
      </Column>
      <Colophon prayer={prayer} />
    </Screen>
  );
}
