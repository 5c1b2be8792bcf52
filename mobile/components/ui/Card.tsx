import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Card({ children, className = '' }: { children: ReactNode; className?: string }) {
  return (
    <View className={`overflow-hidden rounded-card border border-line bg-white ${className}`}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="mx-3.5 h-px bg-fill" />;
}

/** A card of rows with a line between them. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

/** A label and its value. A long value drops below the label. */
export function FactRow({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-4 gap-y-0.5 px-3.5 py-3"
    >
      <Text size="small" tone="soft" className="shrink">
        {label}
      </Text>
      <Text weight="semibold" selectable lettersPerLine={15} className="max-w-full shrink">
        {value}
      </Text>
      {!!note && (
        <Text size="small" tone="amber" className="w-full">
          {note}
        </Text>
      )}
    </View>
  );
}
