export { CalendarSettingsScreen as default } from '../../features/calendar/calendar-settings-screen';
