import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import Library from 'lucide-react-native/icons/library';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Icon } from '../ui/icon';
import { Line } from '../ui/layout';
import { Text } from '../ui/text';
import { COLUMN_WIDTH, makeStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: 'index', label: 'Today', icon: Sun },
  { name: 'bible', label: 'Bible', icon: BookOpen },
  { name: 'pray', label: 'Pray', icon: Flame },
  { name: 'library', label: 'Library', icon: Library },
  { name: 'progress', label: 'Progress', icon: Sprout },
];

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

function TabBar({ state, navigateToTab, insets }: TabBarProps) {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Line role="tablist" gap={0} style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const tone = selected ? 'accent' : 'quiet';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <View style={[styles.pill, selected && styles.selected]}>
                <Icon glyph={icon} tone={tone} />
              </View>
              <Text variant="control" tone={tone} maxFontSizeMultiplier={1.15} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Line>
    </View>
  );
}

export function TabLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = makeStyles(({ colours, textScale }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colours.line, backgroundColor: colours.card },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  tab: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 7 },
  pill: { paddingHorizontal: 15, paddingVertical: 4, borderRadius: 15 },
  selected: { backgroundColor: colours.wash },
  // Five labels must share 320 points, so they grow only a little.
  label: { fontSize: Math.min(14, 12 * textScale), lineHeight: 18 },
}));
