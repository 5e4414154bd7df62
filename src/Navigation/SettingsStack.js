import Settings from '../Screens/Settings';
import Licences from '../Screens/Licences';
import { createTabStack } from './createTabStack';

export default createTabStack({
  Settings: () => Settings,
  Licences: () => Licences,
});
