export { openDatabase, replaceDatabase } from '../testing/fakeDatabase';
