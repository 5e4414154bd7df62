import { StackActions, TabActions } from '@react-navigation/native';

/**
 * Goes from over the tabs to Practice home. Each navigator is told directly:
 * nested route params would have all of them render a second time.
 */
export function goHome(navigation) {
  // A navigator has no state here until it has left its first screen.
  const tabs = navigation.getState().routes[0].state;
  const practice = tabs?.routes[0].state;
  if (practice?.index > 0) {
    navigation.dispatch({ ...StackActions.popToTop(), target: practice.key });
  }
  if (tabs?.index > 0) {
    navigation.dispatch({
      ...TabActions.jumpTo('PracticeTab'),
      target: tabs.key,
    });
  }
  navigation.popTo('Tabs');
}
