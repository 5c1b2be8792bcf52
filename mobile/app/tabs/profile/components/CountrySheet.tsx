import {
  callingCode,
  countryName,
  searchCountries,
  type CountryCode,
} from '@employee-leave/core/countries';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from '@/components/form/TextField';
import { Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface ListProps {
  chosen: CountryCode;
  onChoose: (country: CountryCode) => void;
}

function CountryList({ chosen, onChoose }: ListProps) {
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const found = searchCountries(search);
  const countries = search ? found : [chosen, ...found.filter((country) => country !== chosen)];
  return (
    <>
      <SearchField
        label="Search by name or code"
        className="px-5 py-2"
        autoFocus
        value={search}
        onChange={setSearch}
        onSubmitEditing={() => countries[0] && onChoose(countries[0])}
      />
      <FlatList
        data={countries}
        keyExtractor={(country) => country}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 6, paddingBottom: insets.bottom }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title="No match" message="Try another spelling." />
        }
        renderItem={({ item }) => (
          <Row
            title={countryName(item)}
            onPress={() => onChoose(item)}
            trailing={
              <View className="flex-row items-center gap-2">
                {item === chosen && <Icon name="checkmark" />}
                <Text tone="soft">{callingCode(item)}</Text>
              </View>
            }
          />
        )}
      />
    </>
  );
}

export function CountrySheet(props: ListProps & Omit<SheetProps, 'title'>) {
  const { chosen, onChoose, ...sheet } = props;
  return (
    <Sheet tall title="Country" {...sheet}>
      <CountryList chosen={chosen} onChoose={onChoose} />
    </Sheet>
  );
}
