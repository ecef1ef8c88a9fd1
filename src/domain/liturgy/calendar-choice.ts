import * as v from 'valibot';

export const CALENDARS = ['general', 'us'] as const;
export const CALENDAR_NAMES = { general: 'General Roman Calendar', us: 'United States' } as const;
export const EPIPHANY_RULES = ['january6', 'sunday', 'sundayIfSaturdayOrMonday'] as const;

export const CalendarChoiceSchema = v.object({
  calendar: v.picklist(CALENDARS),
  epiphany: v.picklist(EPIPHANY_RULES),
  ascensionOnSunday: v.boolean(),
  corpusChristiOnSunday: v.boolean(),
});

/** The calendar that a parish follows, and the solemnities that it keeps on a Sunday. */
export type CalendarChoice = v.InferOutput<typeof CalendarChoiceSchema>;

const ALL_ON_SUNDAY = {
  epiphany: 'sunday',
  ascensionOnSunday: true,
  corpusChristiOnSunday: true,
} as const;

const UNIVERSAL: CalendarChoice = {
  calendar: 'general',
  epiphany: 'january6',
  ascensionOnSunday: false,
  corpusChristiOnSunday: false,
};

/** What most parishes keep in a region, given as an ISO 3166 code. */
export function calendarChoiceFor(region: string | null): CalendarChoice {
  switch (region?.toUpperCase()) {
    case 'US':
      return { calendar: 'us', ...ALL_ON_SUNDAY };
    case 'CA':
    case 'AU':
    case 'NZ':
    case 'PH':
      return { calendar: 'general', ...ALL_ON_SUNDAY };
    case 'IE':
      return { ...UNIVERSAL, ascensionOnSunday: true, corpusChristiOnSunday: true };
    case 'GB':
      return { ...UNIVERSAL, epiphany: 'sundayIfSaturdayOrMonday', corpusChristiOnSunday: true };
    default:
      return UNIVERSAL;
  }
}

/** Where someone starts on changing calendar: their region's custom, or else the calendar's own. */
export function usualChoiceOf(calendar: CalendarChoice['calendar'], region: string | null) {
  const regional = calendarChoiceFor(calendar === 'us' ? 'US' : region);
  return regional.calendar === calendar ? regional : UNIVERSAL;
}

/** "Epiphany on Sunday, the Ascension on Thursday, Corpus Christi on Sunday" */
export function describeTransfers(choice: CalendarChoice): string {
  const { epiphany, ascensionOnSunday, corpusChristiOnSunday } = choice;
  if (epiphany === 'sunday' && ascensionOnSunday && corpusChristiOnSunday) {
    return 'Epiphany, the Ascension and Corpus Christi on Sunday';
  }
  const on = (sunday: boolean) => (sunday ? 'on Sunday' : 'on Thursday');
  const epiphanyDay = {
    january6: 'January 6',
    sunday: 'Sunday',
    sundayIfSaturdayOrMonday: 'January 6 or a Sunday next to it',
  }[epiphany];
  return `Epiphany on ${epiphanyDay}, the Ascension ${on(ascensionOnSunday)}, Corpus Christi ${on(corpusChristiOnSunday)}`;
}
