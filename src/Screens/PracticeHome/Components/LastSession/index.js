export { default } from './LastSession';
