import { Picker } from '@react-native-picker/picker';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { choose, openApp, press } from '@/testing/app-driver';
import { colleague, employee, superior } from '@/testing/fixtures';
import { standIn } from '@/testing/stand-in';

const shiftOf = ({ id: userId }, day) => ({
  id: `00000000-0000-4000-8000-0000000002${day}`,
  userId,
  post: 'Main gate',
  startsAt: `2027-03-${day}T06:00:00.000Z`,
  endsAt: `2027-03-${day}T14:00:00.000Z`,
});

const mine = shiftOf(employee, 10);
const colleagues = shiftOf(colleague, 11);
const superiors = shiftOf(superior, 12);

beforeEach(async () => {
  standIn.data.shifts = [mine, colleagues, superiors];
  await openApp();
  await press('Guard exchange');
  await choose('Your shift', mine.id);
});

test('choosing another colleague clears their shift', async () => {
  standIn.on('POST /guard-exchanges', () => ({}));
  await choose('Colleague', colleague.id);
  await waitFor(() => expect(screen.queryByText('Loading shifts…')).toBeNull());
  await choose('Their shift', colleagues.id);
  await choose('Colleague', superior.id);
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
  await choose('Colleague', colleague.id);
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
