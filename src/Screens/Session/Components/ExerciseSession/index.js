export { default } from './ExerciseSession';
