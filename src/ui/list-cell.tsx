/** A phone's screen reader goes by where things stand on the screen, so any cell will do. */
export { View as ListCell } from 'react-native';
