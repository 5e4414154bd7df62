export { openDatabase } from '../testing/fakeDatabase';
