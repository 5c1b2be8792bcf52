import { z } from 'zod';

import { exchangeStatuses } from '../guard/status';
import { id, optionalNote, requiredLine } from './fields';
import { pageOf, pageQuery } from './lists';
import { person } from './people';

/** A shift without its owner, who changes when an exchange is approved. */
export const shiftSlot = z.object({
  id: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  post: z.string(),
});
export type ShiftSlot = z.infer<typeof shiftSlot>;

export const guardShift = shiftSlot.extend({ orgId: z.string(), userId: z.string() });
export type GuardShift = z.infer<typeof guardShift>;

export const assignedShift = guardShift.extend({ user: person });
export type AssignedShift = z.infer<typeof assignedShift>;

// Stored in one spelling, so that instants compare as strings.
const instant = (label: string) =>
  z.iso
    .datetime({ offset: true, error: `${label} must be written like 2027-03-08T22:00:00+01:00` })
    .transform((typed) => new Date(typed).toISOString())
    .refine((utc) => /^2\d{3}-/.test(utc), `${label} must be in the years 2000 to 2999`);

export const newGuardShift = z
  .strictObject({
    userId: id('Choose who has this shift'),
    startsAt: instant('The start'),
    endsAt: instant('The end'),
    post: requiredLine('Post'),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    error: 'A shift must end after it starts',
    path: ['endsAt'],
  });
export type NewGuardShift = z.infer<typeof newGuardShift>;

export const shiftsQuery = pageQuery.extend({ userId: id().optional() });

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
  requesterShift: shiftSlot,
  colleagueShift: shiftSlot,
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

export const guardExchangePage = pageOf(guardExchange).extend({
  awaitingMyAnswer: z.number().describe('Over all pages of the received box'),
});
export type GuardExchangePage = z.infer<typeof guardExchangePage>;
