export { MercyScreen as default } from '../../features/mercy/mercy-screen';
