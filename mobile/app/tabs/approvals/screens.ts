export { ApprovalScreen } from './ApprovalScreen';
export { OrganisationCalendarScreen } from './calendar/OrganisationCalendarScreen';
export { OverlapsScreen } from './OverlapsScreen';
export { TeamScreen } from './TeamScreen';
