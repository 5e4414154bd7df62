import Settings from '../Screens/Settings';
import Licences from '../Screens/Licences';
import Profiles from '../Screens/Profiles';
import { createTabStack } from './createTabStack';

export default createTabStack({
  Settings: () => Settings,
  Profiles: () => Profiles,
  Licences: () => Licences,
});
