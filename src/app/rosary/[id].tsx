export { RosaryPlayerScreen as default } from '../../features/beads/player-screens';
