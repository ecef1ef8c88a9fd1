export { GuideScreen as default } from '../../features/mercy/guide-screen';
