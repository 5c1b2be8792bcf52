import '../global.css';

import { Text } from 'react-native';

export function App() {
  return <Text className="text-title text-navy">Employee Leave</Text>;
}
