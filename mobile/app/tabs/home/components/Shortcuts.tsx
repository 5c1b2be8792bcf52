import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="max-w-full grow items-center gap-2 px-1 py-3.5 -outline-offset-2 basis-[5.5rem] active:bg-fill"
    >
      <IconDisc name={icon} large />
      <Text size="small" weight="semibold" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function Shortcuts() {
  const { navigate } = useNavigation();
  return (
    <Card className="flex-row flex-wrap">
      <Shortcut icon="add" label="New leave" onPress={() => navigate('NewLeave')} />
      <Shortcut
        icon="swap-horizontal"
        label="Guard exchange"
        onPress={() => navigate('NewExchange')}
      />
      <Shortcut
        icon="time-outline"
        label="History"
        onPress={() => navigate('Tabs', { screen: 'History', params: {} })}
      />
    </Card>
  );
}
