import { View } from 'react-native';

import { SwitchField } from '@/components/form/SwitchField';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { SectionTitle, Text } from '@/components/ui/Text';
import type { FieldBinding } from '@/hooks/useSchemaForm';

const week = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
];

/** One order for any set of days, so that switching a day on and off again is no change. */
export function inWeekOrder(days: number[]): number[] {
  return week.map(({ day }) => day).filter((day) => days.includes(day));
}

export function WeekendField({ value, onChange, error }: FieldBinding<number[]>) {
  return (
    <View className="gap-1.5">
      <SectionTitle>Weekend days</SectionTitle>
      <Text size="small" tone="soft">
        They cost no leave. A change applies to new requests only
      </Text>
      <ErrorText message={error} />
      <Card className="px-3.5 py-1">
        {week.map(({ day, name }) => (
          <SwitchField
            key={day}
            label={name}
            value={value.includes(day)}
            onChange={(on) =>
              onChange(on ? inWeekOrder([...value, day]) : value.filter((other) => other !== day))
            }
          />
        ))}
      </Card>
    </View>
  );
}
