export { default } from './PieceSetup';
