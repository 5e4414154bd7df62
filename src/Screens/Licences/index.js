export { default } from './Licences';
