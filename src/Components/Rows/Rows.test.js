import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderAlone } from '../../../jest/render';
import Rows from './Rows';

jest.mock('../../Device/pickerStyle', () => ({ PICKER_IS_WHEEL: false }));

function renderRow(row) {
  const onChange = jest.fn();
  renderAlone(<Rows rows={[{ label: 'Tempo', onChange, ...row }]} />);
  return onChange;
}

test('a menu reports only a new choice, whatever Android sends', () => {
  const options = [60, 90].map((value) => ({ value, label: String(value) }));
  const onChange = renderRow({ kind: 'picker', options, value: 60 });
  const { onValueChange } = screen.UNSAFE_getByType(Picker).props;
  onValueChange(null, -1);
  onValueChange('60', 0);
  onValueChange('90', 1);

  expect(onChange.mock.calls).toEqual([[90]]);
});

test('a switch has the label that phones read', () => {
  renderRow({ kind: 'switch', value: true });

  expect(screen.getByRole('switch').props.accessibilityLabel).toBe('Tempo');
});

test('a refused number is read out', () => {
  const limit = { min: 30, max: 240, step: 1 };
  renderRow({ kind: 'number', limit, value: 60 });
  fireEvent.changeText(screen.getByLabelText('Tempo'), '300');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/30.*240/)],
  ]);
});
