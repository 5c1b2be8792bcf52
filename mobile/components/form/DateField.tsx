import { yearOf, type DateRange } from '@employee-leave/core/calendar-date';
import { formatDate } from '@employee-leave/core/format';

import { useAccount } from '@/hooks/auth/account';
import type { FieldBinding } from '@/hooks/useSchemaForm';

import { DateControl } from './DateControl';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

type Props = FieldBinding<string> & FieldFrameProps;

/** A `YYYY-MM-DD` date, or "" before one is picked. */
export function DateField({ value, onChange, range, ...frame }: Props & { range?: DateRange }) {
  const { today } = useAccount().org;
  const thisYear = yearOf(today);
  // Half a row has room for the weekday or the year, but not for both.
  const text =
    value && formatDate(value, { weekday: yearOf(value) === thisYear, impliedYear: thisYear });
  const face = { text: text || 'Choose', empty: !value, icon: 'calendar-outline' } as const;
  const suggestion = range && range.startDate > today ? range.startDate : today;
  return (
    <FieldFrame {...frame}>
      {(labels) => (
        <DateControl mode="date" {...{ labels, face, value, onChange, range, suggestion }} />
      )}
    </FieldFrame>
  );
}

/** An `HH:mm` time, or "" before one is picked. */
export function TimeField({ value, onChange, ...frame }: Props) {
  const face = { text: value || 'Choose', empty: !value, icon: 'time-outline' } as const;
  return (
    <FieldFrame {...frame}>
      {(labels) => (
        <DateControl mode="time" suggestion="08:00" {...{ labels, face, value, onChange }} />
      )}
    </FieldFrame>
  );
}
