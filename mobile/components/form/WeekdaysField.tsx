import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { onSpaceBar } from './space-bar';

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
export function inWeekOrder(days: readonly number[]): number[] {
  return week.map(({ day }) => day).filter((day) => days.includes(day));
}

interface WeekdayProps {
  name: string;
  on: boolean;
  locked?: boolean;
  onPress: () => void;
}

function Weekday({ name, on, locked, onPress }: WeekdayProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={name}
      aria-checked={on}
      disabled={locked}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-field border px-1 active:opacity-70 ${on ? 'border-navy bg-navy' : 'border-line-strong bg-white'}`}
      {...onSpaceBar(onPress, locked)}
    >
      <Text size="small" weight="semibold" tone={on ? 'white' : 'soft'}>
        {name.slice(0, 3)}
      </Text>
    </Pressable>
  );
}

/** Any days of the week, as numbers from 0 for Sunday. */
export function WeekdaysField(props: FieldBinding<number[]> & FieldFrameProps) {
  const { value, onChange, ...frame } = props;
  const toggle = (day: number) =>
    onChange(value.includes(day) ? value.filter((on) => on !== day) : inWeekOrder([...value, day]));
  return (
    <FieldFrame {...frame}>
      {() => (
        <View role="group" aria-label={frame.label} className="flex-row flex-wrap gap-2">
          {week.map(({ day, name }) => (
            <Weekday
              key={day}
              name={name}
              on={value.includes(day)}
              locked={props.locked}
              onPress={() => toggle(day)}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}
