import { fireEvent, screen } from '@testing-library/react-native';

import {
  enter,
  pick,
  renderAlone,
  settle,
  tap,
  testRepository,
} from '../../../jest/render';
import { renderApp, restartApp } from '../../../jest/renderApp';
import { fakeDatabase } from '../../Device/testing/fakeDevice';
import { launch } from '../../State/launch';
import StateProvider from '../../State/StateProvider';
import { storeHistory } from '../../Storage/testing/practiceHistory';
import WhoIsPlaying from '../PracticeHome/Components/WhoIsPlaying';

async function name(action, text) {
  await tap(action);
  fireEvent.changeText(screen.getByLabelText('Name'), text);
  await tap('Save');
}

const listed = () =>
  screen
    .getAllByText(/(^| · )(Violin|Viola|Cello)$/)
    .map(({ props }) => props.children);

async function openProfiles() {
  await tap('Settings');
  await tap(/^Profiles/);
}

test('an instrument has its own settings, and looking through them adds no profile', async () => {
  const { repository } = await renderApp({ settings: { toleranceCents: 5 } });
  await tap('Settings');
  await pick('Instrument', 'Viola');
  await pick('Instrument', 'Cello');
  await enter('Tolerance', '15');
  await pick('Instrument', 'Violin');
  expect((await repository.loadSettings()).toleranceCents).toBe(5);

  await restartApp();
  expect(screen.queryByHintText('Who is playing')).toBeNull();
  await tap('Settings');
  await pick('Instrument', 'Cello');
  expect((await repository.loadSettings()).toleranceCents).toBe(15);
  await tap(/^Profiles/);
  await name('Rename this profile', 'Ida');
  expect(listed()).toEqual(['Ida · Cello']);
  expect(screen.queryByText('Delete this profile')).toBeNull();
});

test('a second violinist starts afresh, and two taps on Practice switch back', async () => {
  await storeHistory(await testRepository(), { sessions: 2, days: 1 });
  const { repository } = await renderApp({ settings: { toleranceCents: 5 } });
  await openProfiles();
  await name('Add a profile', '  Ben ');
  expect(await repository.loadSettings()).toMatchObject({
    name: 'Ben',
    toleranceCents: 20,
  });

  await tap('Practice');
  expect(screen.queryByText('Last session')).toBeNull();
  await tap('Ben · Violin');
  await tap('Violin');
  expect(await screen.findByText('Last session')).toBeOnTheScreen();
  expect(await repository.loadSettings()).toMatchObject({
    name: '',
    toleranceCents: 5,
  });
});

test('who is playing comes with the rest of Practice, and moves nothing', async () => {
  await renderApp({ settings: { name: 'Ben' } });
  await openProfiles();
  await name('Add a profile', 'Ida');
  screen.unmount();

  const stored = await launch();
  renderAlone(
    <StateProvider {...stored}>
      <WhoIsPlaying />
    </StateProvider>,
  );
  expect(screen.getByText('Ida · Violin')).toBeOnTheScreen();
  await settle();
});

test('a name must be new, and deleting asks first and can fail', async () => {
  const { repository } = await renderApp({ settings: { name: 'Ida' } });
  await openProfiles();
  await name('Add a profile', ' ');
  expect(screen.getByRole('alert')).toHaveTextContent('Type a name.');
  await tap('Cancel');
  await name('Add a profile', 'ida');
  expect(screen.getByRole('alert')).toHaveTextContent(/has this name/);
  await tap('Cancel');
  await name('Add a profile', 'Ben');
  await pick('Instrument', 'Cello');
  await tap(/^Profiles/);
  expect(listed()).toEqual(['Ben · Cello', 'Ida · Violin']);

  await tap('Delete this profile');
  expect(screen.getByText('Delete “Ben · Cello”?')).toBeOnTheScreen();
  fakeDatabase.writeFailure = new Error('disk full');
  await tap('Delete');
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  fakeDatabase.writeFailure = null;
  await tap('Delete');
  expect(listed()).toEqual(['Ida · Violin']);
  expect(await repository.listProfiles()).toMatchObject([{ name: 'Ida' }]);
});
