export { default } from './Failure';
export { default as FailureBoundary } from './FailureBoundary';
