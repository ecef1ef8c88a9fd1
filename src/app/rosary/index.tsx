export { RosaryScreen as default } from '../../features/beads/rosary-screen';
