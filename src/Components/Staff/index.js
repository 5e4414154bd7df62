export { default as ScrollingStaff } from './ScrollingStaff';
export { default as Staff } from './Staff';
