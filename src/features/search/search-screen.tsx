import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseCitation } from '../../domain/scripture/citation';
import { jumpFor } from '../../domain/search/jump';
import { PageHeading } from '../../ui/page-heading';
import { ScreenFrame } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { PAGE_MARGIN } from '../../ui/theme';
import { Loaded } from '../../widgets/loaded';
import { Examples } from './examples';
import { Results } from './results';
import { jumpRoute } from './routes';
import { useSearch } from './use-search';
import { useSearchRequest } from './use-search-request';

export function SearchScreen() {
  const [request, change] = useSearchRequest();
  const [openedEmpty] = useState(request.typed === '');
  const { query, showMore } = useSearch(request);
  const type = (typed: string) => change({ typed });

  function openCitation() {
    const jump = jumpFor(request.typed);
    if (jump && parseCitation(request.typed)) router.push(jumpRoute(jump));
  }

  const field = (
    <View style={styles.field}>
      <SearchField
        label="Search"
        placeholder="A word or a verse"
        value={request.typed}
        onChange={type}
        onSubmit={openCitation}
        autoFocus={openedEmpty}
      />
    </View>
  );
  return (
    <ScreenFrame parent="/" bar={field}>
      {request.typed.trim() !== '' && <PageHeading style={styles.unseen}>Search</PageHeading>}
      <View style={styles.body}>
        {request.typed.trim() === '' ? (
          <Examples onChoose={(typed) => change({ typed, group: 'all', part: 'all' })} />
        ) : (
          <Loaded query={query}>
            {(pages) =>
              pages[0]?.request.typed.trim() ? (
                <Results first={pages[0]} pages={pages} onChange={change} onEndReached={showMore} />
              ) : null
            }
          </Loaded>
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { marginRight: PAGE_MARGIN - 8 },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  body: { flex: 1, paddingTop: 8 },
});
