import fastJson, { type Schema } from 'fast-json-stringify';
import type { FastifySerializerCompiler } from 'fastify/types/schema';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.BaseSchema;

// Given oneOf, the serialiser validates the whole value against each branch in turn. A chain of
// if/else looks at the discriminator alone.
function branchOn(key: string, [branch, ...others]: JsonSchema[]): JsonSchema {
  if (others.length === 0) return { ...branch };
  const test = {
    type: 'object',
    properties: { [key]: branch?.properties?.[key] ?? true },
  } as const;
  return { if: test, then: branch, else: branchOn(key, others) };
}

function compile(schema: z.ZodType): (value: unknown) => string {
  // OpenAPI 3.0 writes `nullable`, which the serialiser handles without validating.
  const json = z.toJSONSchema(schema, {
    target: 'openapi-3.0',
    io: 'input',
    override({ zodSchema, jsonSchema }) {
      if (!(zodSchema instanceof z.ZodDiscriminatedUnion) || !jsonSchema.oneOf) return;
      Object.assign(jsonSchema, branchOn(zodSchema.def.discriminator, jsonSchema.oneOf));
      delete jsonSchema.oneOf;
    },
  });
  return fastJson(json as Schema);
}

/** Writes only the fields that the route's schema names. Each is compiled when first needed. */
export const serialiserCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let serialise: ReturnType<typeof compile> | undefined;
  return (value) => (serialise ??= compile(schema))(value);
};
