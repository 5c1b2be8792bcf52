import { z } from 'zod';

import { countryCodes } from '../countries';
import { readTimeZone } from '../time-zones';
import {
  calendarDate,
  email,
  newPassword,
  oneTimeCode,
  requiredLine,
  yearInAddress,
} from './fields';
import { pageQuery } from './lists';
import { fullName, weekendDays } from './people';

const timeZone = requiredLine('Time zone')
  .refine((typed) => readTimeZone(typed) !== undefined, 'Choose a time zone such as Europe/London')
  .overwrite((typed) => readTimeZone(typed) ?? typed);

const countryRule = 'Choose a country such as GB';
const country = z.string(countryRule).trim().toUpperCase().pipe(z.enum(countryCodes, countryRule));

export const organisation = z.object({
  id: z.string(),
  name: z.string(),
  weekendDays: z.array(z.number()),
  timeZone: z.string(),
  country: z.enum(countryCodes),
  createdAt: z.string(),
  today: z.string(),
});
export type Organisation = z.infer<typeof organisation>;

const name = requiredLine('Organisation name');

export const newOrganisation = z.strictObject({
  setupCode: oneTimeCode('Set-up code'),
  name,
  timeZone,
  country,
  admin: z.strictObject({ fullName, email, password: newPassword }),
});
export type NewOrganisation = z.infer<typeof newOrganisation>;

export const organisationSettings = z.strictObject({ name, timeZone, country, weekendDays });
export const organisationChanges = organisationSettings.partial();
export type OrganisationChanges = z.infer<typeof organisationChanges>;

export const holiday = z.object({
  id: z.string(),
  orgId: z.string(),
  date: z.string(),
  name: z.string(),
});
export type Holiday = z.infer<typeof holiday>;

export const newHoliday = z.strictObject({
  date: calendarDate('Date').refine(
    (date) => yearInAddress.safeParse(date.slice(0, 4)).success,
    'The year of this date is out of range',
  ),
  name: requiredLine('Name'),
});
export type NewHoliday = z.infer<typeof newHoliday>;

export const holidaysQuery = pageQuery.extend({ year: yearInAddress.optional() });
