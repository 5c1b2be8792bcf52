import { Picker } from '@react-native-picker/picker';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { choose, openApp, press } from '@/testing/app-driver';
import { choosePerson } from '@/testing/choose-person';
import { colleague, employee, superior } from '@/testing/fixtures';
import { shiftOf } from '@/testing/fixtures/guard';
import { standIn } from '@/testing/stand-in';

const mine = shiftOf(employee, 10);
const colleagues = shiftOf(colleague, 11);
const superiors = shiftOf(superior, 12);

beforeEach(async () => {
  standIn.data.shifts = [mine, colleagues, superiors, shiftOf(employee, 13, { inExchange: true })];
  await openApp();
  await press('Guard exchange');
  await choose('Your shift', mine.id);
});

test('choosing another colleague clears their shift', async () => {
  standIn.on('POST /guard-exchanges', () => ({}));
  await choosePerson('Colleague', colleague.fullName);
  await waitFor(() => expect(screen.queryByText('Loading shifts…')).toBeNull());
  await choose('Their shift', colleagues.id);
  await choosePerson('Colleague', superior.fullName);
  await press('Request exchange');
  expect(await screen.findByText("Choose one of your colleague's shifts")).toBeOnTheScreen();

  await choose('Their shift', superiors.id);
  await press('Request exchange');
  expect(await screen.findByText('Exchange requested')).toBeOnTheScreen();
  expect(standIn.callsTo('POST /guard-exchanges').map(({ body }) => body)).toEqual([
    { requesterShiftId: mine.id, colleagueShiftId: superiors.id, note: '' },
  ]);
});

test("a colleague's shifts that failed to load can be fetched again", async () => {
  const read = standIn.routes['GET /guard-shifts'];
  standIn.refuse('GET /guard-shifts', { code: 'internal', message: 'Something broke' });
  await choosePerson('Colleague', colleague.fullName);
  expect(await screen.findByText('Something broke')).toBeOnTheScreen();

  standIn.on('GET /guard-shifts', read);
  await press('Try again');
  await waitFor(() => expect(screen.queryByText(/Something broke|Loading shifts/)).toBeNull());
  await choose('Their shift', colleagues.id);
});

test("the phone's picker has two lines for a shift, so that its post shows", async () => {
  if (Platform.OS === 'ios') await press(/^Your shift:/);
  const pickers = screen.UNSAFE_getAllByType(Picker).map(({ props }) => props);
  expect(pickers.find(({ prompt }) => prompt === 'Your shift').numberOfLines).toBe(2);
});

test('a shift in an open exchange is not offered', async () => {
  if (Platform.OS === 'ios') await press(/^Your shift:/);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.prompt === 'Your shift');
  expect(picker.props.children.map((item) => item.props.value)).toEqual(['', mine.id]);
});
