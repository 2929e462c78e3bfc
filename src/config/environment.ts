// Parsing of environment variables, shared by the app's build config and the server.
import { z } from 'zod/v3';

export type Environment = Record<string, string | undefined>;

export const requiredVariableSchema = z.string({ required_error: 'is not set' });

/** Entries are separated by commas or whitespace. */
export const listSchema = requiredVariableSchema.transform((text) =>
  text.split(/[\s,]+/).filter(Boolean),
);

export const ipv4ListSchema = listSchema.pipe(
  z.string().ip({ version: 'v4', message: 'must list IPv4 addresses' }).array().nonempty(),
);

/** A blank variable counts as unset. The error names each missing or invalid variable. */
export function parseEnvironment<Shape extends z.ZodRawShape>(
  shape: Shape,
  environment: Environment,
): z.infer<z.ZodObject<Shape>> {
  const entries = Object.keys(shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const result = z.object(shape).safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const messages = result.error.issues.map((issue) => `${issue.path[0]} ${issue.message}`);
    throw new Error(`Invalid configuration: ${messages.join('; ')}`);
  }
  return result.data;
}
