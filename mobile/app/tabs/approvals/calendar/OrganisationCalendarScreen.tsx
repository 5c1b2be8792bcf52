import { useState } from 'react';
import { View } from 'react-native';

import { SelectField } from '@/components/form/SelectField';
import { useDepartments } from '@/hooks/api/team';

import { CalendarView } from './CalendarView';

export function OrganisationCalendarScreen() {
  const [department, setDepartment] = useState('');
  const departments = useDepartments();
  const options = [
    { value: '', label: 'All departments' },
    ...(departments.data ?? []).map(({ name }) => ({ value: name, label: name })),
  ];
  return (
    <CalendarView
      title="Calendar"
      exit="back"
      team={{ scope: 'org', department: department || undefined }}
      cardHeader={
        <View className="px-3.5 pt-3.5">
          <SelectField
            label="Department"
            hint={departments.error ? 'The departments could not be loaded' : undefined}
            options={options}
            value={department}
            onChange={setDepartment}
          />
        </View>
      }
    />
  );
}
