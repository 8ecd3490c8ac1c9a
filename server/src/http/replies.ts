import type { FastifySerializerCompiler } from "fastify";
import { z } from "zod";

/** A reply is checked against its route's schema, and loses every field that the schema lacks. */
export const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply) => JSON.stringify(compiled.parse(reply));
};
