import PracticeHome from '../Screens/PracticeHome';
import ScaleSetup from '../Screens/ScaleSetup';
import RandomSetup from '../Screens/RandomSetup';
import Pieces from '../Screens/Pieces';
import PieceSetup from '../Screens/PieceSetup';
import { createTabStack } from './createTabStack';

export default createTabStack({
  PracticeHome: () => PracticeHome,
  ScaleSetup: () => ScaleSetup,
  RandomSetup: () => RandomSetup,
  Pieces: () => Pieces,
  PieceSetup: () => PieceSetup,
});
