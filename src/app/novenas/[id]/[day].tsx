export { NovenaDayScreen as default } from '../../../features/novenas/novena-day-screen';
