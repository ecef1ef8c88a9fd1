export { DevotionsScreen as default } from '../features/devotions/devotions-screen';
