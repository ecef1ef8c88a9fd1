import Search from 'lucide-react-native/icons/search';

import { formatCitation, parseCitation } from '../../domain/scripture/citation';
import type { SearchRequest } from '../../domain/search/results';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';

interface Props {
  request: SearchRequest;
  onChange: (changes: Partial<SearchRequest>) => void;
}

export function NothingFound({ request: { typed, group, part }, onChange }: Props) {
  const citation = parseCitation(typed);
  const advice = citation
    ? `This Bible has no ${formatCitation(citation)}. Check the chapter and verse.`
    : 'Check the spelling, or try fewer words. The Douay-Rheims may word a familiar verse differently, so its citation is the surest way to it.';
  return (
    <Column role="status" aria-live="polite">
      {group === 'all' && part === 'all' ? (
        <EmptyState icon={Search} title="Nothing found" message={advice} />
      ) : (
        <EmptyState icon={Search} title="Nothing found here">
          <Button
            kind="tinted"
            label="Search everything"
            onPress={() => onChange({ group: 'all', part: 'all' })}
          />
        </EmptyState>
      )}
    </Column>
  );
}
