import type { Person } from '@employee-leave/core/schemas/people';
import { useState } from 'react';

import { Divider } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { usePeopleSearch, usePersonDetails, type PeopleSource } from '@/hooks/api/people';
import type { FieldBinding } from '@/hooks/useSchemaForm';
import { joinFacts } from '@/utils/names';

import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { PeopleList, useSearch } from './PeopleList';

interface Choice {
  source: PeopleSource;
  /** What "" is called, such as "Nobody". Without it, someone has to be chosen. */
  emptyLabel?: string;
  excludeId?: string;
  /** A person's id, or "". */
  value: string;
}

function Choices(props: Choice & { onChoose: (person?: Person) => void }) {
  const { source, emptyLabel, excludeId, value, onChoose } = props;
  const search = useSearch();
  const list = usePeopleSearch(source, search.words);
  const mark = (id: string) => ({
    chevron: false,
    trailing: id === value && <Icon name="checkmark" />,
  });
  return (
    <PeopleList
      list={{ ...list, items: list.items.filter(({ id }) => id !== excludeId) }}
      search={search}
      cardHeader={
        emptyLabel !== undefined &&
        !search.words && (
          <>
            <Row
              leading={<IconDisc name="remove" />}
              title={emptyLabel}
              onPress={onChoose}
              {...mark('')}
            />
            <Divider />
          </>
        )
      }
      renderItem={(person) => (
        <PersonRow person={person} onPress={() => onChoose(person)} {...mark(person.id)} />
      )}
    />
  );
}

interface Props extends Choice, FieldBinding<string>, FieldFrameProps {
  /** Who the form opened with. Without it they are looked up, which a colleague may not do. */
  initial?: Person | null;
}

/** Chooses a person by id, in a sheet that searches and pages through any number of people. */
export function PersonField(props: Props) {
  const { source, emptyLabel, excludeId, value, initial, onChange, ...frame } = props;
  const [open, setOpen] = useState(false);
  const [chosen, setChosen] = useState<Person>();
  const known = [chosen, initial].find((person) => person?.id === value);
  const lookUp = usePersonDetails(value, { enabled: value !== '' && !known });

  function describeValue() {
    if (value === '') return emptyLabel ?? 'Choose';
    const person = known ?? lookUp.data;
    if (person) return joinFacts(person.fullName, person.employeeNo);
    return lookUp.isFetching ? 'Loading…' : 'Name not available';
  }

  function choose(person?: Person) {
    setOpen(false);
    setChosen(person);
    onChange(person?.id ?? '');
  }

  return (
    <FieldFrame {...frame}>
      {(labels) => (
        <>
          <FieldButton
            labels={labels}
            text={describeValue()}
            empty={value === '' && emptyLabel === undefined}
            onPress={() => setOpen(true)}
          />
          <Sheet tall title={frame.label} open={open} onClose={() => setOpen(false)}>
            <Choices {...{ source, emptyLabel, excludeId, value }} onChoose={choose} />
          </Sheet>
        </>
      )}
    </FieldFrame>
  );
}
