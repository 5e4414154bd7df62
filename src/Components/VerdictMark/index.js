export { default, VerdictShape, verdictColor } from './VerdictMark';
