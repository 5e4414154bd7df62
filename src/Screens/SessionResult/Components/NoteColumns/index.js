export { default, COLUMN_HEIGHT, PLOT } from './NoteColumns';
