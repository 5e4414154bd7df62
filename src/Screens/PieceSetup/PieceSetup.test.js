import { fireEvent, screen } from '@testing-library/react-native';

import { enter, pick, renderScreen, tap } from '../../../jest/render';
import {
  backup,
  DUO,
  note,
  quarters,
  score,
} from '../../Model/MusicXml/testing/writeMusicXml';
import { storeImport } from '../../State/Pieces/testing/storeImport';
import i18next from '../../Translations';
import { describeExercise } from '../../Translations/describeExercise';
import PieceSetup from './PieceSetup';

function open(params, player = { isPro: true }) {
  return renderScreen(PieceSetup, { params, leadsTo: ['Session'], ...player });
}

test('starts the part, bars and tempo that were chosen', async () => {
  const { route } = await open({
    pieceId: 'ensemble-ode-to-joy',
    orchestra: true,
  });
  await pick('Your part', 'Violin II');
  await enter('Tempo', '75');
  await enter('From bar', '9');
  await enter('To bar', '12');
  expect(screen.getByText('Use headphones if you can')).toBeOnTheScreen();
  await tap('Start');

  expect(route().params.exercise).toMatchObject({
    type: 'orchestra',
    params: { partId: 'P2', barFrom: 9, barTo: 12, tempoPct: 75, bpm: 75 },
  });
});

test('remembers part, bars and any whole percentage', async () => {
  const params = { pieceId: 'ensemble-ode-to-joy' };
  const { repository } = await open(params);
  await pick('Your part', 'Violin II');
  await enter('To bar', '6');
  await enter('From bar', '13');
  await enter('From bar', '3');
  await enter('Tempo', '72');
  const { choices } = await repository.loadSettings();
  screen.unmount();

  const { route } = await open(params, { settings: { choices } });
  await tap('Start');
  expect(
    describeExercise(route().params.exercise, i18next.t, 'en').detail,
  ).toMatch(/^Violin\sII\s· Bars\s3–6\s· 72%\s· 72\sBPM$/);
});

test.each([
  ['300', false],
  ['7', false],
  ['300', true],
])(
  'Start holds back once for a tempo of %s (field left: %s)',
  async (text, isLeft) => {
    const { route } = await open({ pieceId: 'solo-twinkle' });
    fireEvent.changeText(screen.getByLabelText('Tempo'), text);
    if (isLeft) {
      fireEvent(screen.getByLabelText('Tempo'), 'blur');
    }
    await tap('Start');
    expect(route().name).toBe('Subject');
    expect(
      screen.getByText(/^Tempo is still 100. .* from 50 to 120/),
    ).toBeOnTheScreen();
    await tap('Start');
    expect(route().params.exercise.params.tempoPct).toBe(100);
  },
);

test('says that a part is transposed', async () => {
  const { route } = await open(
    { pieceId: 'solo-twinkle' },
    { settings: { instrument: 'cello', tuning: 'just' } },
  );
  expect(
    screen.getByText(/Transposed .* \d+ semitones lower/),
  ).toBeOnTheScreen();
  await tap('Start');
  const { exercise } = route().params;
  expect(describeExercise(exercise, i18next.t, 'en').detail).toMatch(
    /· transposed/,
  );
  expect(exercise.params.tuning).toBe('pythagorean');
});

test('says how many notes are not scored', async () => {
  await open({ pieceId: await storeImport(DUO) });
  await pick('Your part', 'Viola');
  expect(screen.getByText(/^1 note is grey/)).toBeOnTheScreen();
});

test('offers the voices of a staff singly and together', async () => {
  const bar =
    quarters('E4 G4') + backup(24) + note('C4', 24, '<voice>2</voice>');
  await open({ pieceId: await storeImport(score({ Lute: [bar] })) });
  expect(screen.queryByText(/grey/)).toBeNull();
  await pick('Your part', 'Lute, all voices');
  expect(screen.getByText(/^2 notes are grey/)).toBeOnTheScreen();
  await pick('Your part', 'Lute, voice 2');
  expect(screen.queryByText(/grey/)).toBeNull();
});

test.each([
  [[note('A4') + note('E5', 12, '<chord/>')], /no note that can be scored/],
  [Array(20).fill(note('A4', 2400)), /up to 30 minutes/],
])('case %# says why it cannot start', async (bars, reason) => {
  await open({ pieceId: await storeImport(score({ Violin: bars })) });
  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test.each([
  ['No part for your instrument', () => 'solo-spanish-romance'],
  ['This piece has been deleted', () => 'import-gone'],
  ['This piece needs PRO', () => storeImport(DUO)],
])('%s', async (title, idOf) => {
  await open({ pieceId: await idOf() }, { isPro: false });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});
