export { SaintScreen as default } from '../../../features/saints/saint-screen';
