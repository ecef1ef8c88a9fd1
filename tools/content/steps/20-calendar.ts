import { join } from 'node:path';

import { CALENDAR_SPAN } from '../../../src/domain/liturgy/calendar-span';
import { checkComplete } from '../calendar/check-complete';
import { computeLayers } from '../calendar/compute-layers';
import { readLectionaryFile } from '../calendar/lectionary-file';
import { writeCalendar, writeLectionary } from '../calendar/write-tables';
import type { ContentStep } from '../step';

export const step: ContentStep = {
  name: 'calendar',
  async run({ sqlite, contentDir, report }) {
    const lectionary = readLectionaryFile(join(contentDir, 'lectionary.tsv'));
    const layers = await computeLayers();
    checkComplete(layers, lectionary);
    writeLectionary(sqlite, lectionary);
    writeCalendar(sqlite, layers);
    report(`${CALENDAR_SPAN.first} to ${CALENDAR_SPAN.last}, ${lectionary.length} readings`);
  },
};
