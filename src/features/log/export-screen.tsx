import { useState } from 'react';

import { addDays, monthOf, monthSpan, type Day, type DaySpan } from '../../domain/day';
import { formatHours, totalHours } from '../../domain/log/hours';
import { serviceCsv } from '../../domain/log/service-csv';
import { plural } from '../../domain/plural';
import { messageOf } from '../../state/api';
import { useNotice, useServices, useToday } from '../../state/hooks';
import { useServiceEntriesQuery } from '../../state/log';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Segmented } from '../../ui/choices';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Loaded } from '../../widgets/loaded';
import { DateField } from './date-field';

const aYearBefore = (today: Day) => addDays(today, -365);

const periodsUntil = (today: Day) =>
  [
    { label: 'This month', value: monthSpan(monthOf(today)).first },
    { label: `In ${today.slice(0, 4)}`, value: `${today.slice(0, 4)}-01-01` },
    { label: 'Past year', value: aYearBefore(today) },
    // In January the month and the year are one period.
  ].filter(({ value }, index, periods) => value !== periods[index - 1]?.value);

export function ExportScreen() {
  const today = useToday();
  const { files } = useServices();
  const notify = useNotice();
  const [span, setSpan] = useState<DaySpan>({ first: aYearBefore(today), last: today });
  const [saving, setSaving] = useState(false);
  const query = useServiceEntriesQuery(span);
  const entries = query.currentData ?? [];

  async function save() {
    setSaving(true);
    const name = `service-hours-${span.first}-to-${span.last}.csv`;
    try {
      const outcome = await files.save({
        name,
        mimeType: 'text/csv',
        contents: serviceCsv(entries),
      });
      if (outcome === 'saved') notify(`${name} is in your downloads.`);
    } catch (error) {
      notify(`The file could not be saved. ${messageOf(error)}`);
    }
    setSaving(false);
  }

  return (
    <Screen
      parent="/log"
      title="Export service hours"
      subtitle="A spreadsheet of your service and charity, to hand in to a parish or school."
      footer={
        <Button label="Export CSV" disabled={saving || entries.length === 0} onPress={save} />
      }
    >
      <Column gap={20}>
        <Segmented
          label="Period"
          options={periodsUntil(today)}
          value={span.last === today ? span.first : ''}
          onChange={(first) => setSpan({ first, last: today })}
        />
        <DateField
          label="From"
          value={span.first}
          onChange={(first) => setSpan({ ...span, first })}
        />
        <DateField
          label="To"
          value={span.last}
          error={span.last < span.first ? 'The last day cannot come before the first.' : undefined}
          onChange={(last) => setSpan({ ...span, last })}
        />
        <Loaded query={query}>
          {() => (
            <Card>
              <Text variant="heading">{formatHours(totalHours(entries))}</Text>
              <Text variant="caption">
                {entries.length === 0
                  ? 'No service or charity is logged between these dates. Choose others.'
                  : `${plural(entries.length, 'entry', 'entries')}, with your notes. Masses are left out.`}
              </Text>
            </Card>
          )}
        </Loaded>
      </Column>
    </Screen>
  );
}
