import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Route from 'lucide-react-native/icons/route';

import { tally } from '../../domain/bible/atlas';
import { BOOKS } from '../../domain/scripture/books';
import { useAtlasQuery, useReadingPlaceQuery } from '../../state/bible';
import { Screen } from '../../ui/screen';
import { Doors } from '../../widgets/doors';
import { Loaded } from '../../widgets/loaded';
import { SearchButton } from '../../widgets/search-button';
import { BookList } from './book-list';
import { ContinueCard } from './continue-card';

function Place() {
  return (
    <Loaded query={useReadingPlaceQuery()}>{(place) => <ContinueCard place={place} />}</Loaded>
  );
}

export function BibleScreen() {
  const counts = useAtlasQuery().currentData;
  const { read, inWords } = tally(BOOKS, counts ?? {});
  return (
    <Screen title="Bible" subtitle="The Douay-Rheims, in 73 books" actions={<SearchButton />}>
      <Place />
      <Doors
        doors={[
          {
            href: '/atlas',
            icon: LayoutGrid,
            title: 'Bible Atlas',
            detail: read ? inWords : 'A map of your reading',
          },
          {
            href: '/plans',
            icon: CalendarCheck,
            title: 'Reading Plans',
            detail: 'A portion for each day',
          },
          {
            href: '/journey',
            icon: Route,
            title: 'Narrative Journey',
            detail: 'Creation to Pentecost',
          },
          {
            href: '/bookmarks',
            icon: Bookmark,
            title: 'Bookmarks',
            detail: 'And highlighted verses',
          },
        ]}
      />
      <BookList counts={counts} />
    </Screen>
  );
}
