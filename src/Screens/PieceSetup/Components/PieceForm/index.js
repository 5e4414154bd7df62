export { default } from './PieceForm';
