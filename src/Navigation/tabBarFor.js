import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { memo } from 'react';

function looksTheSame(before, after) {
  return (
    before.look === after.look &&
    before.state.index === after.state.index &&
    before.state.routes.every(
      ({ params }, index) => params === after.state.routes[index].params,
    )
  );
}

const TabBar = memo(BottomTabBar, looksTheSame);

/**
 * React Navigation's tab bar, left alone by navigation inside a tab.
 * @param {object} look A new object whenever its texts, colours or sizes change.
 */
export function tabBarFor(look) {
  return (props) => <TabBar {...props} look={look} />;
}
