export { TodaysReadings as default } from '../../features/readings/todays-readings';
