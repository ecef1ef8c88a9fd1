import { router, type Href } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Route from 'lucide-react-native/icons/route';

import { tally } from '../../domain/bible/atlas';
import { BOOKS } from '../../domain/scripture/books';
import { useAtlasQuery, useReadingPlaceQuery } from '../../state/bible';
import { Card } from '../../ui/card';
import { Icon, type Glyph } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { SearchButton } from '../../widgets/search-button';
import { BookList } from './book-list';
import { ContinueCard } from './continue-card';
import { Grid } from './grid';

interface DoorProps {
  icon: Glyph;
  title: string;
  detail: string;
  to: Href;
}

function Door({ icon, title, detail, to }: DoorProps) {
  return (
    <Card
      onPress={() => router.push(to)}
      style={{ flexGrow: 1, justifyContent: 'flex-start', paddingHorizontal: 14 }}
    >
      <Icon glyph={icon} tone="accent" />
      <Column gap={2}>
        <Text variant="label">{title}</Text>
        <Text variant="small">{detail}</Text>
      </Column>
    </Card>
  );
}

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
      <Grid cellWidth={130} maxColumns={2} gap={12}>
        <Door
          icon={LayoutGrid}
          title="Bible Atlas"
          detail={read ? inWords : 'A map of your reading'}
          to="/atlas"
        />
        <Door
          icon={CalendarCheck}
          title="Reading Plans"
          detail="A portion for each day"
          to="/plans"
        />
        <Door icon={Route} title="Narrative Journey" detail="Creation to Pentecost" to="/journey" />
        <Door icon={Bookmark} title="Bookmarks" detail="And highlighted verses" to="/bookmarks" />
      </Grid>
      <BookList counts={counts} />
    </Screen>
  );
}
