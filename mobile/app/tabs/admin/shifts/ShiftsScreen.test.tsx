import { screen, waitFor } from '@testing-library/react-native';

import { openApp, press } from '@/testing/app-driver';
import { colleague, employee, superior, user } from '@/testing/fixtures';
import { shiftOf } from '@/testing/fixtures/guard';
import { page, standIn } from '@/testing/stand-in';

test('the roster marks the shifts that need cover, and can show only those', async () => {
  const covered = shiftOf(superior, 10, { user: superior, post: 'Quay', needsCover: null });
  const uncovered = shiftOf(colleague, 11, { user: colleague, needsCover: 'leave' });
  standIn.data.me = user(employee, { role: 'admin' });
  standIn.on('GET /admin/guard-shifts', ({ params }) =>
    page(params.only === 'needsCover' ? [uncovered] : [covered, uncovered]),
  );
  await openApp();
  await press(/^Administration/);
  await press(/^Guard shifts/);
  expect(await screen.findByText(/Quay/)).toBeOnTheScreen();
  expect(screen.getAllByText('On leave')).toHaveLength(1);

  await press('Needs cover', 'tab');
  await waitFor(() => expect(screen.queryByText(/Quay/)).toBeNull());
  expect(await screen.findByText('On leave')).toBeOnTheScreen();
});
