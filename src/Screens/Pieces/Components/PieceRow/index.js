export { default } from './PieceRow';
