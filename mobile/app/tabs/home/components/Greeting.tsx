import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Heading, Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { initialsOf } from '@/utils/names';

function salutation(): string {
  const hour = new Date().getHours();
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Uses the whole name, since no rule finds the given name in every culture. */
export function Greeting() {
  const navigation = useNavigation();
  const { me } = useAccount();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 items-start">
        <Text tone="tint">{salutation()}</Text>
        <Heading size="title" tone="white" numberOfLines={2} className="max-w-full">
          {me.fullName}
        </Heading>
      </View>
      <Pressable
        role="button"
        aria-label={`${initialsOf(me.fullName)}, your profile`}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        className="rounded-full active:opacity-70"
      >
        <Avatar person={me} size={44} />
      </Pressable>
    </View>
  );
}
