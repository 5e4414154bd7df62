export {
  adoptReplacement,
  openDatabase,
  openReplacement,
} from '../testing/fakeDatabase';
