import { GeneralRoman_En } from '@romcal/calendar.general-roman';
import { UnitedStates_En } from '@romcal/calendar.united-states';

/** Whether romcal has this id in either of the app's calendars. Movable feasts have only a name. */
export const isCelebrationId = (id: string) =>
  [GeneralRoman_En, UnitedStates_En].some(
    ({ inputs, i18n }) => Object.hasOwn(inputs, id) || Object.hasOwn(i18n.names ?? {}, id),
  );
