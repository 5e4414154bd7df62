// Keeps the screen on while it is mounted. Stacked screens stay mounted, so
// render it only while the screen is focused and something is running.
export { default } from 'react-native-keep-awake';
