export { MassScreen as default } from '../features/mass/mass-screen';
