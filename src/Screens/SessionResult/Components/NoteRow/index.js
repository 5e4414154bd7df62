export { default } from './NoteRow';
