import { View } from 'react-native';

/** A soft circle on a navy or blue field. The class gives its size, place and fill. */
export function Orb({ className }: { className: string }) {
  return <View aria-hidden className={`absolute rounded-full ${className}`} />;
}
