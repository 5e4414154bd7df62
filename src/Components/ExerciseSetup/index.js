export { default } from './ExerciseSetup';
