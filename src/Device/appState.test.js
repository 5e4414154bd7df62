import { startPhone } from './testing/Native/startPhone';

test('leaving and coming back are each reported once', () => {
  const { turn } = startPhone('ios');
  const { onBackground, onForeground } = require('./appState');
  const log = [];
  const subscriptions = [
    onBackground(() => log.push('left')),
    onForeground(() => log.push('back')),
  ];

  ['inactive', 'background', 'inactive', 'active', 'active'].forEach(turn);
  subscriptions.forEach((unsubscribe) => unsubscribe());
  ['background', 'active'].forEach(turn);

  expect(log).toEqual(['left', 'back']);
});
