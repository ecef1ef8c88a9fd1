import { GeneralRoman_En } from '@romcal/calendar.general-roman';
import { UnitedStates_En } from '@romcal/calendar.united-states';

import { ADDED_CELEBRATIONS } from '../calendar/additions';

/** Whether either of the app's calendars has this id. romcal's movable feasts have only a name. */
export const isCelebrationId = (id: string) =>
  Object.hasOwn(ADDED_CELEBRATIONS, id) ||
  [GeneralRoman_En, UnitedStates_En].some(
    ({ inputs, i18n }) => Object.hasOwn(inputs, id) || Object.hasOwn(i18n.names ?? {}, id),
  );
