import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange, formatDays } from '@employee-leave/core/format';
import type { LinkedPart } from '@employee-leave/core/schemas/leave';
import { memo } from 'react';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/auth/account';

interface Props {
  title: string;
  request: LinkedPart;
  onOpen: (id: string) => void;
}

export const RequestRow = memo(function RequestRow({ title, request, onOpen }: Props) {
  const impliedYear = yearOf(useAccount().org.today);
  return (
    <Row
      leading={<IconDisc name="calendar-outline" />}
      title={title}
      subtitle={formatDateRange(request, { impliedYear })}
      trailing={
        <View className="items-end gap-0.5">
          <StatusPill status={request.status} />
          <Text size="small" tone="soft">
            {formatDays(request.days)}
          </Text>
        </View>
      }
      onPress={() => onOpen(request.id)}
    />
  );
});
