import { createStackNavigator } from '@react-navigation/stack';

import { DETACHES_COVERED_SCREENS } from '../Device/coveredScreens';
import { afterTap } from './afterTap';
import { useStackOptions } from './useStackOptions';

/**
 * Makes the stack of one tab.
 * @param {Object<string, () => React.ComponentType>} screens By route name, the
 *   first screen first. Phones load a screen's code when its getter is called.
 */
export function createTabStack(screens) {
  const Stack = createStackNavigator();
  return function TabStack() {
    return (
      <Stack.Navigator
        detachInactiveScreens={DETACHES_COVERED_SCREENS}
        screenLayout={afterTap}
        screenOptions={useStackOptions()}
      >
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    );
  };
}
