import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { plural } from '../../domain/plural';
import { BIBLE_PARTS, biblePart } from '../../domain/search/bible-parts';
import { SEARCH_GROUPS, type SearchRequest, type SearchResults } from '../../domain/search/results';
import { Button } from '../../ui/button';
import { Choices } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { Column, Line } from '../../ui/layout';
import { Text } from '../../ui/text';
import { GROUP_TITLES, GROUP_UNITS } from './group-titles';

interface Props {
  results: SearchResults;
  /** The number of results in the chosen group, or in all. */
  total: number;
  onChange: (changes: Partial<SearchRequest>) => void;
}

function PartFilter({ part, onChange }: { part: string; onChange: Props['onChange'] }) {
  const [open, setOpen] = useState(false);
  const { title } = biblePart(part);
  return (
    <>
      <Button
        kind={part === 'all' ? 'plain' : 'tinted'}
        icon={ListFilter}
        label={title}
        aria-label={`Part of the Bible: ${title}`}
        onPress={() => setOpen(true)}
        style={part === 'all' && styles.flush}
      />
      {open && (
        <Dialog title="Search in" onClose={() => setOpen(false)}>
          <Choices
            label="Part of the Bible"
            options={BIBLE_PARTS.map((option) => ({ value: option.id, label: option.title }))}
            value={part}
            onChange={(chosen) => {
              setOpen(false);
              onChange({ part: chosen });
            }}
          />
        </Dialog>
      )}
    </>
  );
}

export function Filters({ results: { request, groups, douayNames }, total, onChange }: Props) {
  const { group: chosen, part } = request;
  const offered = SEARCH_GROUPS.filter(
    (group) => group === chosen || groups.some((found) => found.group === group),
  );
  const shown = chosen === 'all' ? offered : [chosen];
  const inBible =
    shown.includes('bible') || shown.includes('commentary') || (chosen === 'all' && part !== 'all');
  return (
    <Column gap={6}>
      <Choices<SearchRequest['group']>
        label="Kind of result"
        options={[
          { value: 'all', label: 'All' },
          ...offered.map((value) => ({ value, label: GROUP_TITLES[value] })),
        ]}
        value={chosen}
        onChange={(group) => onChange({ group })}
      />
      <Line wrap gap={4} style={styles.summary}>
        <Text variant="caption" role="status" aria-live="polite">
          {plural(total, chosen === 'all' ? 'result' : GROUP_UNITS[chosen])}
        </Text>
        {inBible && <PartFilter part={part} onChange={onChange} />}
      </Line>
      {inBible && douayNames.length > 0 && (
        <Text variant="rubric">
          Also finding {douayNames.map((name) => `“${name}”`).join(', ')}, as the Douay-Rheims has
          it.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', minHeight: 44 },
  flush: { paddingHorizontal: 0 },
});
