import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { LiturgicalColour } from '../../domain/liturgy/colour';
import { COLOUR_NAMES } from '../../domain/liturgy/liturgical-day';
import { OBSERVANCES, PRECEPTS } from '../../domain/liturgy/observance';
import { useSetting } from '../../state/hooks';
import { IconButton } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { OBSERVANCE_ICONS } from '../../widgets/liturgy/observance-icons';
import { COLOUR_LETTERS, RANK_MARKS, RankMark, tileOf } from './marks';

const COLOUR_USES: [LiturgicalColour, string][] = [
  ['green', 'Ordinary Time'],
  ['white', 'Christmas, Easter, most saints'],
  ['violet', 'Advent, Lent, All Souls'],
  ['red', 'the Passion, Pentecost, martyrs'],
  ['rose', 'Gaudete and Laetare Sundays'],
];

function Entry({
  label,
  tile,
  children,
}: {
  label: string;
  tile?: ViewStyle;
  children: ReactNode;
}) {
  return (
    <Line gap={10}>
      <View aria-hidden style={[styles.sample, tile]}>
        {children}
      </View>
      <Column fill>
        <Text variant="caption" tone="text">
          {label}
        </Text>
      </Column>
    </Line>
  );
}

function Legend() {
  const theme = useTheme();
  const isUs = useSetting('calendar').calendar === 'us';
  return (
    <>
      <Column gap={0}>
        {Object.values(RANK_MARKS).map((mark) => (
          <Entry key={mark.name} label={mark.name}>
            <RankMark mark={mark} ink={theme.colours.text} size={14} />
          </Entry>
        ))}
      </Column>
      <Column gap={4}>
        {COLOUR_USES.map(([colour, use]) => (
          <Entry
            key={colour}
            label={`${COLOUR_NAMES[colour]}: ${use}`}
            tile={tileOf(colour, theme)}
          >
            <Text variant="small" style={{ color: theme.colours.liturgical[colour] }}>
              {COLOUR_LETTERS[colour]}
            </Text>
          </Entry>
        ))}
      </Column>
      <Column gap={0}>
        {PRECEPTS.filter((precept) => isUs || precept !== 'obligation').map((precept) => (
          <Entry key={precept} label={OBSERVANCES[precept].title}>
            <Icon glyph={OBSERVANCE_ICONS[precept]} size={18} />
          </Entry>
        ))}
      </Column>
      <Text variant="caption">
        Every Sunday is a day of obligation. Illness or pregnancy excuses from fasting.{' '}
        {isUs
          ? 'Your diocese may have rules of its own.'
          : 'Your country’s bishops set its holy days and its Friday penance.'}
      </Text>
    </>
  );
}

export function LegendButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label="Legend" icon={Info} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="Legend" closeLabel="Close" onClose={() => setOpen(false)}>
          <Legend />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sample: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
