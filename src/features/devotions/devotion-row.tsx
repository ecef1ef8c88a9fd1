import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';

import type { DevotionEntry } from '../../data/novenas/catalogue';
import { useRecordedNovenasQuery } from '../../state/devotions';
import { useIsSubscriber } from '../../state/hooks';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';

export function DevotionRow({ kind, id, title, detail }: Omit<DevotionEntry, 'group'>) {
  const free = useIsSubscriber() || kind === 'chaplet';
  const recorded = useRecordedNovenasQuery(undefined, { skip: free }).data;
  const locked = !free && !recorded?.includes(id);
  return (
    <Row
      title={title}
      detail={detail}
      accessibilityHint={locked ? 'Needs a subscription' : undefined}
      trailing={<Icon glyph={locked ? Lock : ChevronRight} tone="quiet" size={18} />}
      onPress={() => router.navigate(`/${kind}s/${id}`)}
    />
  );
}
