import type { FastifySerializerCompiler } from 'fastify/types/schema';
import { z } from 'zod';

/**
 * Lets only the schema's fields out. The type provider's own serializer runs a schema backwards,
 * which Zod cannot compile, and takes four times as long over a list.
 */
export const replySerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
