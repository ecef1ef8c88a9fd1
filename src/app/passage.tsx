export { PassageScreen as default } from '../features/passage/passage-screen';
