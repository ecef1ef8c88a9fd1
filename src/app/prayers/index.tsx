export { PrayerBookScreen as default } from '../../features/prayers/prayer-book-screen';
