import type { Kysely } from 'kysely';

import type { CalendarTables } from './calendar/tables';
import type { CommentaryTables } from './commentary/tables';
import type { GuideTables } from './guides/tables';
import type { LibraryTables } from './library/tables';
import type { NovenaTables } from './novenas/tables';
import type { PlanTables } from './plans/tables';
import type { PrayerTables } from './prayer/tables';
import type { ScriptureTables } from './scripture/tables';
import type { SearchTables } from './search/tables';

export type ContentTables = CalendarTables &
  CommentaryTables &
  GuideTables &
  LibraryTables &
  NovenaTables &
  PlanTables &
  PrayerTables &
  ScriptureTables &
  SearchTables;

/** The bundled texts. Read-only in the app; `tools/content` builds it. */
export type ContentDb = Kysely<ContentTables>;
