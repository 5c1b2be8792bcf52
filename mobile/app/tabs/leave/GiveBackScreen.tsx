import { yearOf } from '@employee-leave/core/calendar-date';
import { formatDateRange } from '@employee-leave/core/format';
import { sumDays } from '@employee-leave/core/leave/days';
import { checkGiveBack, daysGivenBack } from '@employee-leave/core/leave/give-back';
import { giveBack, type LeaveRequestDetail } from '@employee-leave/core/schemas/leave';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { FieldRow, halfRow } from '@/components/form/FormBody';
import { FormNotLoaded } from '@/components/form/FormNotLoaded';
import { FormScreen } from '@/components/form/FormScreen';
import { NoteField } from '@/components/form/TextField';
import { RowCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useGiveBack, useLeaveRequest } from '@/hooks/api/leave';
import { useAccount } from '@/hooks/auth/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinFacts } from '@/utils/names';

import { OwnerRow } from '../person/components/OwnerRow';
import { DayFigure, dayUnit } from './components/DayFigure';
import { describeDays } from './components/RequestRow';

const TITLE = 'Give days back';

const schemaFor = (request: LeaveRequestDetail) =>
  giveBack.superRefine((input, context) => {
    const problem = checkGiveBack(request, input);
    if (!problem) return;
    const path = [problem.field ?? 'startDate'];
    context.addIssue({ code: 'custom', message: problem.message, path });
  });

function GiveBackForm({ opened }: { opened: LeaveRequestDetail }) {
  const navigation = useNavigation();
  const impliedYear = yearOf(useAccount().org.today);
  // A refresh after sending already lacks these days, and must not change the count under them.
  const [request] = useState(opened);
  const form = useSchemaForm({
    defaultValues: {
      startDate: request.chargedDates[0] ?? request.startDate,
      endDate: request.chargedDates.at(-1) ?? request.endDate,
      note: '',
    },
    schema: schemaFor(request),
    change: useGiveBack(request.id),
    onDone: () => navigation.goBack(),
  });
  const { values, field } = form;
  const returned = values.startDate ? daysGivenBack(request, values) : 0;
  const kept = sumDays(request.days, -returned);

  return (
    <FormScreen title={TITLE} form={form} submitLabel={TITLE}>
      <RowCard>
        <OwnerRow id={request.userId} name={request.ownerName} />
        <Row
          leading={<IconDisc name="calendar-outline" />}
          title={request.leaveTypeName}
          subtitle={joinFacts(formatDateRange(request, { impliedYear }), describeDays(request))}
        />
      </RowCard>
      <FieldRow>
        <DateField
          label="Not taken from"
          className={halfRow}
          range={request}
          {...field('startDate')}
        />
        <DateField
          label="Up to and including"
          className={halfRow}
          range={request}
          {...field('endDate')}
        />
      </FieldRow>
      <Panel tint="blue">
        <View role="status" className="flex-row flex-wrap gap-2">
          <DayFigure days={returned} caption={`${dayUnit(returned)} to give back`} />
          <DayFigure days={kept} caption={`${dayUnit(kept)} still counted`} />
        </View>
      </Panel>
      <NoteField label="Note" {...field('note')} />
      <Text size="small" tone="soft">
        {`This cannot be undone. The dates become free again, and ${request.ownerName} sees the note.`}
      </Text>
    </FormScreen>
  );
}

export function GiveBackScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { query } = useLeaveRequest(route.params.id);
  if (!query.data) return <FormNotLoaded title={TITLE} query={query} />;
  return <GiveBackForm opened={query.data} />;
}
