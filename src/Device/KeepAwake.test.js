import { startPhone } from './testing/Native/startPhone';

test('the screen stays on until the last user has gone', () => {
  let isAwake = false;
  startPhone('android', {
    KCKeepAwake: {
      activate: () => (isAwake = true),
      deactivate: () => (isAwake = false),
    },
  });
  const { render } = require('@testing-library/react-native/pure');
  const KeepAwake = require('./KeepAwake').default;
  const { createElement } = require('react');
  const [first, second] = [1, 2].map(() => render(createElement(KeepAwake)));

  first.unmount();
  expect(isAwake).toBe(true);
  second.unmount();
  expect(isAwake).toBe(false);
});
