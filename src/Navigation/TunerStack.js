import Tuner from '../Screens/Tuner';
import { createTabStack } from './createTabStack';

export default createTabStack({
  Tuner: () => Tuner,
});
