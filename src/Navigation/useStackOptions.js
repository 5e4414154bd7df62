import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTexts } from '../Translations/useTexts';
import Header from './Header';
import { useBars } from './useBars';

function header({ navigation, route, options, back }) {
  return (
    <Header
      navigation={navigation}
      title={options.title}
      hasBack={Boolean(back)}
      hasHelp={route.name === 'SessionResult'}
    />
  );
}

/** Orchestra mode uses the screens of Pieces, under its own name. */
function titleOf({ name, params }) {
  return params?.ensemble || params?.orchestra
    ? 'pieces.orchestra'
    : `common.screens.${name}`;
}

/** The header of every stack. A screen's title follows from its route. */
export function useStackOptions() {
  const { t } = useTexts();
  const { top } = useSafeAreaInsets();
  const { barHeight } = useBars();
  return ({ route }) => ({
    title: t(titleOf(route)),
    // In a browser a card would otherwise grow with its content.
    cardStyle: { flex: 1 },
    header,
    // Tells the stack the header's height before that is measured.
    headerStyle: { height: barHeight + top },
  });
}
