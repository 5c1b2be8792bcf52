export { CreateOrganisationScreen } from './CreateOrganisationScreen';
export { ChangePinScreen } from './pin/ChangePinScreen';
