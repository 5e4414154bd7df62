import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { makeMutable } from 'react-native-reanimated';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { renderAlone } from '../../../jest/render';
import { planScore } from '../../Model/Exercises/planScore';
import { scoreOf } from '../../Model/Notation/testing/scores';
import '../../Translations';
import { ScrollingStaff, Staff } from '.';
import Opening from './Components/Opening';

const BAR = 'k2 D4:1 E4:1 F#4:1 G4:1';
const BAR_MS = 4000;
const HIDDEN = { includeHiddenElements: true };

function planOf(barCount, { pacing, sightBars } = {}) {
  return planScore(scoreOf(Array(barCount).fill(BAR)), {
    exercise: { params: { pacing } },
    sightBars,
  });
}

function wait() {
  return act(() => jest.advanceTimersByTimeAsync(400));
}

function measure(view, width = 360) {
  fireEvent(view, 'layout', {
    nativeEvent: { layout: { width, height: 200 } },
  });
  return wait();
}

function mountedBars() {
  return screen
    .getAllByTestId(/^bar-/, HIDDEN)
    .map(({ props }) => Number(props.testID.slice(4)));
}

describe('Staff', () => {
  test('reads out its notes', async () => {
    renderAlone(<Staff score={planOf(1).score} />);
    await wait();
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Notation, beginning D 4, E 4, F sharp 4, G 4',
    );
  });

  test('keeps the clef and key that are in force at its left edge', async () => {
    const score = scoreOf([BAR, BAR, 'k-1 D4:1 E4:1 F4:1 G4:1']);
    renderAlone(
      <Staff score={planScore(score, { exercise: { params: {} } }).score} />,
    );
    await wait();
    const fifths = () => screen.UNSAFE_getByType(Opening.type).props.fifths;
    expect(fifths()).toBe(2);
    fireEvent.scroll(screen.getByRole('img'), {
      nativeEvent: {
        contentOffset: { x: 400, y: 0 },
        contentSize: { width: 800, height: 140 },
        layoutMeasurement: { width: 360, height: 140 },
      },
    });
    expect(fifths()).toBe(-1);

    const next = scoreOf(['k1 G4:4', 'k1 G4:4', 'k3 A4:4']);
    screen.rerender(
      <Staff score={planScore(next, { exercise: { params: {} } }).score} />,
    );
    expect(fifths()).toBe(1);
  });

  test('draws only the bars near the view', async () => {
    renderAlone(<Staff score={planOf(200).score} />);
    await wait();
    expect(screen.UNSAFE_getAllByType(Svg).length).toBeLessThan(10);
    expect(mountedBars()[0]).toBe(0);

    fireEvent.scroll(screen.getByRole('img'), {
      nativeEvent: { contentOffset: { x: 5000, y: 0 } },
    });
    const lefts = screen
      .getAllByTestId(/^bar-/, HIDDEN)
      .map(({ props }) => StyleSheet.flatten(props.style).left);
    expect(lefts.length).toBeLessThan(25);
    expect(lefts[0]).toBeLessThan(5000);
    expect(lefts.at(-1)).toBeGreaterThan(5000 + 360);
  });
});

describe('ScrollingStaff', () => {
  test('highlights and names the target, and marks judged notes', async () => {
    renderAlone(
      <ScrollingStaff
        plan={planOf(2)}
        position={makeMutable(2000)}
        targetIndex={2}
        verdicts={[{ verdict: 'inTune' }, { verdict: 'flat' }]}
      />,
    );
    const staff = screen.getByRole('img');
    await measure(staff);
    expect(staff).toHaveAccessibleName(
      'Note 3 of 8: F sharp 4, second finger on the D string. Next: G 4.',
    );
    const marks = screen.getAllByTestId(/^(target|verdict)-/, HIDDEN);
    expect(marks.map(({ props }) => props.testID)).toEqual([
      'verdict-inTune',
      'verdict-flat',
      'target-note',
    ]);
  });

  test('mounts the bars near the position, and renders only for a new bar', async () => {
    const position = makeMutable(0);
    const onRender = jest.fn();
    renderAlone(
      <Profiler id="staff" onRender={onRender}>
        <ScrollingStaff plan={planOf(200)} position={position} verdicts={[]} />
      </Profiler>,
    );
    await measure(screen.getByRole('img'));
    onRender.mockClear();

    position.value = BAR_MS - 1;
    await wait();
    expect(onRender).not.toHaveBeenCalled();

    position.value = 100 * BAR_MS;
    await wait();
    expect(mountedBars()).toEqual([99, 100, 101, 102, 103]);
  });

  test('shows no more bars ahead than the plan allows', async () => {
    const plan = planOf(20, { sightBars: 2 });
    renderAlone(<ScrollingStaff plan={plan} position={makeMutable(-8000)} />);
    await measure(screen.getByRole('img'), 2000);
    expect(mountedBars()).toEqual([0, 1, 2]);
  });

  test('follows the target when the music waits', async () => {
    const plan = planOf(20, { pacing: 'waiting' });
    renderAlone(<ScrollingStaff plan={plan} targetIndex={0} />);
    await measure(screen.getByRole('img'));
    screen.rerender(<ScrollingStaff plan={plan} targetIndex={40} />);
    await wait();
    expect(mountedBars()).toEqual([9, 10, 11, 12, 13]);
  });
});
