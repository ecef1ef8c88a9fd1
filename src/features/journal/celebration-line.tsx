import type { Day } from '../../domain/day';
import { useLiturgicalDay } from '../../state/liturgy';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

/** The liturgical day, in its own colour. Its line is held while it loads, so that nothing jumps. */
export function CelebrationLine({ day, lines }: { day: Day; lines?: number }) {
  const { colours } = useTheme();
  const celebration = useLiturgicalDay(day).currentData;
  if (celebration === null) return null;
  return (
    <Text
      variant="rubric"
      numberOfLines={lines}
      style={celebration && { color: colours.liturgical[celebration.colour] }}
    >
      {celebration?.title ?? '\u00a0'}
    </Text>
  );
}
