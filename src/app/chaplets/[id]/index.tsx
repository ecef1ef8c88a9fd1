export { ChapletScreen as default } from '../../../features/beads/chaplet-screen';
