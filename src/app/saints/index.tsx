export { SaintsScreen as default } from '../../features/saints/saints-screen';
