import { act, screen, waitFor } from '@testing-library/react-native';

import { AuthStack } from '@/app/auth/AuthNavigator';
import { AppStack } from '@/app/tabs/AppNavigator';
import { TabBar } from '@/app/tabs/TabBar';
import { Spinner } from '@/components/ui/EmptyState';

import { fillOrganisation } from './busy-organisation';
import { layoutFaults } from './phone';
import { scenes, unlockedStart } from './scenes';

function routesOf({ config }) {
  return [config, ...Object.values(config.groups ?? {})]
    .flatMap(({ screens = {} }) => Object.entries(screens))
    .flatMap(([name, route]) => (route.config ? routesOf(route) : [name]));
}

test('every route has a scene', () => {
  expect(Object.keys(scenes).sort()).toEqual([AuthStack, AppStack].flatMap(routesOf).sort());
});

async function goTo(route, params) {
  const { navigation } = screen.UNSAFE_getByType(TabBar).props;
  await act(async () => navigation.navigate(route, params));
}

const cases = Object.entries(scenes).flatMap(([route, ofRoute]) =>
  ofRoute.map((scene) => [scene.name ? `${route}, ${scene.name}` : route, route, scene]),
);

test.each(cases)('%s', async (_name, route, { before, open, params, then, shows }) => {
  fillOrganisation();
  if (open) {
    before?.();
    await open();
  } else {
    await unlockedStart();
    before?.();
    await goTo(route, params);
  }
  await then?.();
  await screen.findAllByText(shows);
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Spinner)).toHaveLength(0));
  expect(screen.queryAllByText(/^No fixture for/).map(({ props }) => props.children)).toEqual([]);
  expect(await layoutFaults()).toEqual([]);
});
