// One entry for all of them: Metro would move what separate entries share into the first download.

export * from './auth/screens';
export * from './tabs/admin/screens';
export * from './tabs/approvals/screens';
export * from './tabs/guard/screens';
export * from './tabs/leave/screens';
export * from './tabs/profile/screens';
