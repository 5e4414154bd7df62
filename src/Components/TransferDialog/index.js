export { default } from './TransferDialog';
