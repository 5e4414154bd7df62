import Progress from '../Screens/Progress';
import { createTabStack } from './createTabStack';

export default createTabStack({
  Progress: () => Progress,
});
