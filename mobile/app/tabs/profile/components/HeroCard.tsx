import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Orb } from '@/components/ui/Orb';
import { Heading, Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';
import { joinFacts } from '@/utils/names';

import { EditablePhoto } from './EditablePhoto';
import { PhotoStatus } from './PhotoStatus';

export function HeroCard() {
  const navigation = useNavigation();
  const { me } = useAccount();
  const job = joinFacts(me.position, me.department);
  return (
    <Card>
      <View className="h-[92px] overflow-hidden bg-navy">
        <Orb className="-right-5 -top-16 h-[150px] w-[150px] bg-blue-deep" />
        <Orb className="-bottom-7 right-24 h-20 w-20 bg-white/10" />
      </View>
      <View className="-mt-12 items-center gap-2 px-3.5 pb-3.5">
        <EditablePhoto size={88} enlarges />
        <PhotoStatus />
        <View className="max-w-full items-center">
          <Heading level={2} className="max-w-full text-center">
            {me.fullName}
          </Heading>
          {!!job && (
            <Text size="small" tone="soft" className="max-w-full text-center">
              {job}
            </Text>
          )}
        </View>
        <Button
          label="Edit profile"
          icon="create-outline"
          variant="secondary"
          className="mt-1 self-stretch"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
    </Card>
  );
}
