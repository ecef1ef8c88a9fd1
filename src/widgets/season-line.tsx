import { COLOUR_NAMES, SEASON_NAMES, type LiturgicalDay } from '../domain/liturgy/liturgical-day';
import { ColourDot } from '../ui/colour-dot';
import { Column, Line } from '../ui/layout';
import { Text } from '../ui/text';

export function SeasonLine({ season, colour }: Pick<LiturgicalDay, 'season' | 'colour'>) {
  return (
    <Line gap={7}>
      <ColourDot colour={colour} />
      <Column fill>
        <Text variant="eyebrow">
          {SEASON_NAMES[season]} · {COLOUR_NAMES[colour]}
        </Text>
      </Column>
    </Line>
  );
}
