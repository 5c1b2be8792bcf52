import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import { IconDisc } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { layoutFaults } from './phone';

/** Renders inside a list's margins. */
function faultsOf(element) {
  render(<View style={{ padding: 15 }}>{element}</View>);
  return layoutFaults();
}

const historyRow = {
  leading: <IconDisc name="calendar" />,
  trailing: <StatusPill status="Pending" />,
};

test('a row wraps its pill at large text', async () => {
  expect(await faultsOf(<Row title="Annual leave" {...historyRow} />)).toEqual([]);
});

test('the row of version 0.1, whose title could shrink, is found squeezed', async () => {
  const row = (
    <View className="min-h-12 flex-row items-center gap-3 px-3.5 py-3">
      {historyRow.leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="shrink grow basis-[7rem]">
          <Text weight="semibold" className="max-w-full self-start">
            Annual leave
          </Text>
        </View>
        {historyRow.trailing}
      </View>
    </View>
  );
  expect(await faultsOf(row)).toEqual([
    expect.stringMatching(/^At 320 wide and 200% text, "Annual leave" is squeezed/),
  ]);
});

test.each([
  ['too wide', <View key="" style={{ width: 300 }} />],
  [
    'too tall',
    <View key="" style={{ height: 20 }}>
      <View style={{ height: 30 }} />
    </View>,
  ],
  [
    'cut off',
    <Text key="" numberOfLines={1}>
      Waiting for an answer from Rosa
    </Text>,
  ],
  [
    'breaks inside',
    <Text key="" style={{ width: 180 }}>
      Administration
    </Text>,
  ],
  ['a target of only', <Pressable key="" style={{ height: 40 }} onPress={() => {}} />],
])('finds what is %s', async (fault, element) => {
  expect(await faultsOf(element)).toContainEqual(expect.stringContaining(fault));
});
