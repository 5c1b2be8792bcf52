import { useWindowDimensions } from 'react-native';

/** The user's text size: 1 by default, 2 at 200%. */
export const useTextScale = () => useWindowDimensions().fontScale;
