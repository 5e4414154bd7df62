import Fingerboard from '../Screens/Fingerboard';
import { createTabStack } from './createTabStack';

export default createTabStack({
  Fingerboard: () => Fingerboard,
});
