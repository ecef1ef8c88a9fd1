import BookA from 'lucide-react-native/icons/book-a';
import Church from 'lucide-react-native/icons/church';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UsersRound from 'lucide-react-native/icons/users-round';

import { useToday } from '../../state/hooks';
import { Screen } from '../../ui/screen';
import { Doors } from '../../widgets/doors';
import { SaintsOfDay } from '../../widgets/saints-of-day';
import { SearchButton } from '../../widgets/search-button';
import { TermOfDay } from './term-of-day';

const SHELVES = [
  { href: '/saints', icon: UsersRound, title: 'Saints', detail: 'Lives and patrons' },
  {
    href: '/dictionary',
    icon: BookA,
    title: 'Dictionary',
    detail: 'Catholic terms, in brief',
  },
  { href: '/mass', icon: Church, title: 'Mass Guide', detail: 'What to say, and why' },
  {
    href: '/trivia',
    icon: CircleQuestionMark,
    title: 'Trivia',
    detail: 'Ten Bible questions',
  },
];

export function LibraryScreen() {
  const today = useToday();
  return (
    <Screen title="Library" actions={<SearchButton />}>
      <Doors doors={SHELVES} />
      <SaintsOfDay day={today} />
      <TermOfDay day={today} />
    </Screen>
  );
}
