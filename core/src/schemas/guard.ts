import { z } from 'zod';

import { exchangeStatuses } from '../guard/status';
import { calendarDate, id, optionalNote, requiredLine } from './fields';
import { MAX_PAGE_SIZE, pageOf, pageQuery } from './lists';
import { person } from './people';

/** A shift without its owner, who changes when an exchange is approved. */
export const shiftSlot = z.object({
  id: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  post: z.string(),
});

export const guardShift = shiftSlot.extend({ orgId: z.string(), userId: z.string() });
export type GuardShift = z.infer<typeof guardShift>;

export const listedShift = guardShift.extend({
  inExchange: z.boolean().describe('Part of an open exchange, so it cannot be offered again'),
});
export type ListedShift = z.infer<typeof listedShift>;

export const assignedShift = guardShift.extend({
  user: person,
  needsCover: z.enum(['deactivated', 'leave']).nullable().describe('Why its guard will not come'),
});
export type AssignedShift = z.infer<typeof assignedShift>;

export const addedShifts = assignedShift.extend({
  count: z.number().describe('How many shifts were added; this is the first'),
});
export type AddedShifts = z.infer<typeof addedShifts>;

// Stored in one spelling, so that instants compare as strings.
const instant = (label: string) =>
  z.iso
    .datetime({ offset: true, error: `${label} must be written like 2027-03-08T22:00:00+01:00` })
    .transform((typed) => new Date(typed).toISOString())
    .refine((utc) => /^2\d{3}-/.test(utc), `${label} must be in the years 2000 to 2999`);

const weekdayRule = 'A weekday is a number from 0 (Sunday) to 6';

const repeat = z.strictObject({
  weekdays: z
    .array(z.int(weekdayRule).min(0, weekdayRule).max(6, weekdayRule), 'Weekdays must be a list')
    .min(1, 'Choose at least one weekday')
    .max(7, 'A week has seven days'),
  until: calendarDate('The last date'),
});

export const newGuardShift = z
  .strictObject({
    userId: id('Choose who has this shift'),
    startsAt: instant('The start'),
    endsAt: instant('The end'),
    post: requiredLine('Post'),
    repeat: repeat.nullish(),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    error: 'A shift must end after it starts',
    path: ['endsAt'],
  });
export type NewGuardShift = z.infer<typeof newGuardShift>;

export const shiftsQuery = pageQuery.extend({
  userId: id().optional(),
  include: z.literal('running', 'Include must be running').optional(),
});

export const rosterQuery = pageQuery.extend({
  userId: id().optional(),
  only: z.literal('needsCover', 'Only must be needsCover').optional(),
});
export type RosterQuery = z.infer<typeof rosterQuery>;

export const exchangedShift = shiftSlot.extend({
  removed: z.boolean().describe('An administrator has deleted it'),
});
export type ExchangedShift = z.infer<typeof exchangedShift>;

export const guardExchange = z.object({
  id: z.string(),
  requesterId: z.string(),
  requesterShiftId: z.string(),
  colleagueId: z.string(),
  colleagueShiftId: z.string(),
  note: z.string().nullable(),
  status: z.enum(exchangeStatuses),
  approverId: z.string().nullable(),
  decisionNote: z.string().nullable().describe("The approver's note, or why it was cancelled"),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
  requester: person,
  colleague: person,
  requesterShift: exchangedShift,
  colleagueShift: exchangedShift,
});
export type GuardExchange = z.infer<typeof guardExchange>;

export const newGuardExchange = z.strictObject({
  requesterShiftId: id('Choose one of your shifts'),
  colleagueShiftId: id("Choose one of your colleague's shifts"),
  note: optionalNote('Note').nullish(),
});
export type NewGuardExchange = z.infer<typeof newGuardExchange>;

export const exchangeAnswer = z.strictObject({ accept: z.boolean() });

export const exchangeBoxes = ['sent', 'received'] as const;
export type ExchangeBox = (typeof exchangeBoxes)[number];

export const exchangesQuery = pageQuery.extend({
  box: z.enum(exchangeBoxes, 'Box must be sent or received').default('sent'),
});

export const listedExchange = guardExchange.extend({
  unseen: z.boolean().describe('It has ended, and the caller has not seen how'),
});
export type ListedExchange = z.infer<typeof listedExchange>;

export const guardExchangePage = pageOf(listedExchange).extend({
  awaitingMyAnswer: z.number().describe('Over all pages of the received box'),
});
export type GuardExchangePage = z.infer<typeof guardExchangePage>;

export const seenExchanges = z.strictObject({
  ids: z
    .array(id(), 'Ids must be a list')
    .min(1, 'Name at least one exchange')
    .max(MAX_PAGE_SIZE, `Name at most ${MAX_PAGE_SIZE} exchanges`),
});

/** What Home and the tab's badge show. */
export const guardDutySummary = z.object({
  nextShift: guardShift.nullable().describe('The running shift, or else the next'),
  awaitingMyAnswer: z.number(),
  unseen: z.object({ sent: z.number(), received: z.number() }),
});
export type GuardDutySummary = z.infer<typeof guardDutySummary>;
