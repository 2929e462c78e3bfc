/** The methods that `console` and Fastify's logger have in common. */
export interface Logger {
  info(message: string): void;
  warn(message: string): void;
}

export function getErrorMessage(error: unknown): string {
  // The AggregateError of a failed connection to a dual-stack host has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}
