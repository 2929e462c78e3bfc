import { z } from 'zod/v3';

export type Environment = Record<string, string | undefined>;

export const requiredVariableSchema = z.string({ required_error: 'is not set' });

export const databaseUrlSchema = requiredVariableSchema.regex(
  /^postgres(ql)?:\/\//,
  'must be a postgres:// URL',
);

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map((issue) => [...issue.path.slice(0, 1), issue.message].join(' '))
    .join('; ');
}

/** A blank variable counts as unset. The error names each missing or invalid variable. */
export function parseEnvironment<Shape extends z.ZodRawShape>(
  shape: Shape,
  environment: Environment,
): z.infer<z.ZodObject<Shape>> {
  const entries = Object.keys(shape).map((name) => [name, environment[name]?.trim() || undefined]);
  const result = z.object(shape).safeParse(Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(`Invalid configuration: ${formatIssues(result.error)}`);
  }
  return result.data;
}
