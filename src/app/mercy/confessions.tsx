export { ConfessionsScreen as default } from '../../features/mercy/confessions-screen';
