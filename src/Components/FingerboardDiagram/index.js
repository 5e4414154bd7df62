export { default } from './FingerboardDiagram';
