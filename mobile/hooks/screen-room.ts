import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

const NARROW_WIDTH = 354;
const CRAMPED_WIDTH = 230;

/** The width that would hold as much text at normal size: 160 for a screen of 320 at 200%. */
const useWidthForText = () => useWindowDimensions().width / useTextScale();

/** True where five tabs, or two dates with their icons, do not fit a line. */
export const useIsNarrow = () => useWidthForText() < NARROW_WIDTH;

/** True where the text is so large for the screen that one long word fills a line. */
export const useIsCramped = () => useWidthForText() < CRAMPED_WIDTH;
