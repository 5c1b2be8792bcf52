export { BalanceScreen } from '../balance/BalanceScreen';
export { PersonScreen } from '../person/PersonScreen';
export { GiveBackScreen } from './GiveBackScreen';
export { YearHolidaysScreen } from './YearHolidaysScreen';
