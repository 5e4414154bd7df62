export { default } from './PermissionCard';
