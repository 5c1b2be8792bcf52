export const exchangeStatuses = [
  'AwaitingColleague',
  'ColleagueDeclined',
  'AwaitingApproval',
  'Approved',
  'Rejected',
  'Cancelled',
] as const;
export type ExchangeStatus = (typeof exchangeStatuses)[number];

/** The statuses that hold their two shifts. */
export const openExchangeStatuses: readonly ExchangeStatus[] = [
  'AwaitingColleague',
  'AwaitingApproval',
];
