import type { Problem } from '@employee-leave/core/problem';
import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

import { Refusal } from '../refusal';

const expectations: Record<string, string> = {
  boolean: 'true or false',
  string: 'text',
  number: 'a number',
  array: 'a list',
  object: 'a JSON object',
};

/** "deductsAnnual" becomes "Deducts annual". */
function labelOf(key: PropertyKey | undefined): string {
  if (key === undefined) return 'The request body';
  const words = String(key).replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

// Any other name that a caller sent is not fit to show.
const isPlainName = (key: string) => /^[\w-]{1,50}$/.test(key);

// Zod asks for this wording only where the schema has none of its own.
const plainWording: z.core.$ZodErrorMap = (issue) => {
  const label = labelOf(issue.path?.findLast((key) => typeof key === 'string'));
  if (issue.code === 'unrecognized_keys') {
    const key = issue.keys.find(isPlainName);
    return key ? `The field "${key}" cannot be set here` : 'An unknown field cannot be set here';
  }
  if (issue.input === undefined) return `${label} is required`;
  if (issue.code === 'invalid_value') return `${label} must be ${issue.values.join(' or ')}`;
  const expected = issue.code === 'invalid_type' && expectations[issue.expected];
  return expected ? `${label} must be ${expected}` : `${label} is not valid`;
};

export const unknownAddress: Problem = {
  code: 'not_found',
  message: 'There is nothing at this address',
};

function problemOf(issue: z.core.$ZodIssue, part: string | undefined): Problem {
  const unknownKey = issue.code === 'unrecognized_keys' ? issue.keys.find(isPlainName) : undefined;
  const path = [...issue.path, unknownKey];
  const field = path.filter((key) => typeof key === 'string').join('.') || undefined;
  if (part === 'params' && field === 'id') return unknownAddress;
  return { code: 'invalid', message: issue.message, field };
}

// A form writes a filter that is not set as "?status=&year=".
function withoutBlanks(query: unknown) {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    const given = httpPart === 'querystring' ? withoutBlanks(input) : input;
    const result = schema.safeParse(given, { error: plainWording });
    const issue = result.error?.issues[0];
    return issue ? { error: new Refusal(problemOf(issue, httpPart)) } : { value: result.data };
  };
