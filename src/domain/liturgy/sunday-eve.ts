import { weekdayOf, type Day } from '../day';

/** The hour from which parishes commonly offer Sunday's Mass. */
const EVENING = '16:00';

/** Lasts past midnight for someone whose `today` does. */
export const isSaturdayEvening = (today: Day, wallClock: string) =>
  weekdayOf(today) === 6 && wallClock >= `${today}T${EVENING}`;
