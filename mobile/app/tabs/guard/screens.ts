export { GuardScreen } from './GuardScreen';
export { NewExchangeScreen } from './NewExchangeScreen';
