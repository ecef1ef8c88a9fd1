export { SaintPrayerScreen as default } from '../../../features/saints/saint-prayer-screen';
