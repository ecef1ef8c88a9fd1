import { router } from 'expo-router';
import BookA from 'lucide-react-native/icons/book-a';
import Church from 'lucide-react-native/icons/church';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useWindowDimensions, View } from 'react-native';

import { useToday } from '../../state/hooks';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Line } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { makeStyles, useTheme } from '../../ui/theme';
import { SaintsOfDay } from '../../widgets/saints-of-day';
import { SearchButton } from '../../widgets/search-button';
import { TermOfDay } from './term-of-day';

const SHELVES = [
  { href: '/saints', icon: UsersRound, title: 'Saints', detail: 'Lives, patrons and prayers' },
  {
    href: '/dictionary',
    icon: BookA,
    title: 'Dictionary',
    detail: 'The Church’s words, plainly explained',
  },
  { href: '/mass', icon: Church, title: 'Mass Guide', detail: 'What to say and do, and why' },
  {
    href: '/trivia',
    icon: CircleQuestionMark,
    title: 'Trivia',
    detail: 'Ten questions from the Bible',
  },
];

export function LibraryScreen() {
  const styles = useStyles();
  const today = useToday();
  // Larger text gives each shelf a line to itself.
  const flexBasis = 132 * useTheme().textScale * useWindowDimensions().fontScale;
  return (
    <Screen title="Library" actions={<SearchButton />}>
      <Line wrap style={styles.shelves}>
        {SHELVES.map(({ href, icon, title, detail }) => (
          <Card
            key={href}
            onPress={() => router.navigate(href)}
            style={[styles.shelf, { flexBasis }]}
          >
            <View style={styles.halo}>
              <Icon glyph={icon} tone="accent" size={24} />
            </View>
            <Text variant="heading">{title}</Text>
            <Text variant="caption">{detail}</Text>
          </Card>
        ))}
      </Line>
      <SaintsOfDay day={today} />
      <TermOfDay day={today} />
    </Screen>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  shelves: { alignItems: 'stretch' },
  shelf: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-start', gap: 2, paddingRight: 8 },
  halo: {
    alignSelf: 'flex-start',
    marginBottom: 6,
    padding: 10,
    borderRadius: 22,
    backgroundColor: colours.wash,
  },
}));
