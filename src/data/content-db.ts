import type { Kysely } from 'kysely';

import type { CalendarTables } from './calendar/tables';
import type { LibraryTables } from './library/tables';
import type { NovenaTables } from './novenas/tables';
import type { PrayerTables } from './prayer/tables';
import type { ScriptureTables } from './scripture/tables';
import type { StudyTables } from './study/tables';

export type ContentTables = CalendarTables &
  LibraryTables &
  NovenaTables &
  PrayerTables &
  ScriptureTables &
  StudyTables;

/** The bundled texts. Read-only in the app; `tools/content` builds it. */
export type ContentDb = Kysely<ContentTables>;
