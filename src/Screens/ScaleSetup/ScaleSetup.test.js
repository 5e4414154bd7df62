import { fireEvent, screen } from '@testing-library/react-native';

import { enter, pick, renderScreen, settle, tap } from '../../../jest/render';
import ScaleSetup from './ScaleSetup';

async function open(settings) {
  const opened = await renderScreen(ScaleSetup, {
    settings,
    leadsTo: ['Session'],
  });
  await screen.findByText('Pace', {}, { timeout: 20000 });
  return opened;
}

test('one tap starts a beginner on D major, waiting for each note', async () => {
  const { route } = await open();
  await tap('Start');
  expect(route().name).toBe('Session');
  expect(route().params.exercise).toMatchObject({
    type: 'scale',
    instrument: 'violin',
    params: { key: 'D', mode: 'major', octaves: 1, pacing: 'waiting' },
  });
});

test('waiting shows the fields of a tempo disabled, and says why', async () => {
  await open();
  await tap('More choices');
  for (const text of ['Metronome', '60 BPM', 'Even', 'Quarter notes']) {
    expect(screen.getByText(text)).toBeDisabled();
  }
  expect(screen.getByText(/^Turn off “Wait for me”/)).toBeOnTheScreen();
});

test('every field reaches the exercise', async () => {
  const { route } = await open();
  await pick('Key', 'A');
  await pick('Mode', 'Melodic minor');
  await tap('2', 'radio');
  await tap('Up and down', 'radio');
  await tap('More choices');
  await pick('Starting position', '3rd position');
  await tap('A 5', 'radio');
  fireEvent(screen.getByLabelText('Wait for me'), 'valueChange', false);
  await enter('Tempo', '96');
  await pick('Pattern', 'Broken thirds');
  await pick('Rhythm', 'Dotted');
  await pick('Note value', 'Eighth notes');
  fireEvent(screen.getByLabelText('By ear'), 'valueChange', true);
  fireEvent(screen.getByLabelText('Metronome'), 'valueChange', false);
  await tap('1', 'radio');
  await tap('Start');
  expect(route().params.exercise.params).toEqual({
    key: 'A',
    mode: 'melodicMinor',
    octaves: 1,
    direction: 'upDown',
    position: 3,
    startOctave: 5,
    pacing: 'timed',
    bpm: 96,
    noteValue: 0.5,
    metronome: false,
    level: 'beginner',
    pattern: 'thirds',
    rhythm: 'dotted',
    drone: false,
    byEar: true,
    tuning: 'equal',
  });
});

test('says why octaves are disabled, and gives them back when they fit', async () => {
  await open({ instrument: 'guitar' });
  await pick('Key', 'E');
  await tap('3', 'radio');
  await pick('Key', 'C');
  expect(screen.getByRole('radio', { name: '3' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '2' })).toBeChecked();
  expect(screen.getByText(/3 octaves would go above B5/)).toBeOnTheScreen();
  await pick('Key', 'G');
  expect(screen.getByRole('radio', { name: '3' })).toBeChecked();
});

test('a faster tempo lengthens notes that could not be judged', async () => {
  const { route } = await open({ level: 'advanced' });
  await tap('More choices');
  await pick('Note value', 'Sixteenth notes');
  await enter('Tempo', '121');
  expect(screen.getByText(/too short to judge above 120/)).toBeOnTheScreen();
  await tap('Start');
  expect(route().params.exercise.params.noteValue).toBe(0.5);
});

test('the rest is folded away until a player opens it', async () => {
  const { repository } = await open();
  expect(screen.queryByText('Drone')).toBeNull();
  await tap('More choices');
  expect(screen.getByRole('button', { name: 'More choices' })).toBeExpanded();
  expect(screen.getByText('Drone')).toBeOnTheScreen();
  expect((await repository.loadSettings()).choices.setupFold.isOpen).toBe(true);
});

test('a drone proposes just tuning, for as long as it is on', async () => {
  await open({ tuning: 'pythagorean' });
  await tap('More choices');
  async function setDrone(isOn) {
    fireEvent(screen.getByLabelText('Drone'), 'valueChange', isOn);
    await settle();
  }
  await setDrone(true);
  expect(screen.getByText(/with drone · just tuning$/)).toBeOnTheScreen();
  await pick('Tuning', 'Equal');
  expect(screen.getByText(/with drone$/)).toBeOnTheScreen();
  await setDrone(false);
  expect(screen.getByText(/me · Pythagorean tuning$/)).toBeOnTheScreen();
});

test('a chord is major or minor, and a diminished seventh neither', async () => {
  await open();
  await pick('Pattern', 'Dominant seventh');
  await pick('Mode', 'Minor');
  expect(screen.getByText('Dominant seventh in D minor')).toBeOnTheScreen();
  expect(screen.getByText(/^1 octave from A3/)).toBeOnTheScreen();
  await pick('Pattern', 'Diminished seventh');
  expect(screen.getByText('Diminished seventh on D')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mode')).toBeNull();
});

test('keeps choices apart by instrument', async () => {
  const choices = { 'scale.violin.beginner': { key: 'A' } };
  const { repository } = await open({ instrument: 'cello', choices });
  expect(screen.getByText('D major')).toBeOnTheScreen();
  await pick('Key', 'G');
  expect((await repository.loadSettings()).choices).toEqual({
    ...choices,
    'scale.cello.beginner': { key: 'G' },
  });
});
