import Sunset from 'lucide-react-native/icons/sunset';

import type { Day } from '../../domain/day';
import { useLiturgicalDay } from '../../state/liturgy';
import { Row } from '../../ui/row';

export function SundayReadingsRow({ sunday, onOpen }: { sunday: Day; onOpen: (day: Day) => void }) {
  const title = useLiturgicalDay(sunday).currentData?.title;
  return (
    <Row icon={Sunset} title="Sunday’s readings" detail={title} onPress={() => onOpen(sunday)} />
  );
}
