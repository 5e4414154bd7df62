export { default } from './NoteByNote';
