import type { LogEntry } from './event-log';

type ReportFields = Record<string, string | number | boolean | string[] | null | undefined>;

/** Returns plain text in English, for whoever helps the user. The newest event comes first. */
export function formatProblemReport(
  sections: Record<string, ReportFields>,
  entries: LogEntry[],
): string {
  const blocks = Object.entries(sections).map(([title, fields]) => [
    `[${title}]`,
    ...formatFields(fields, ': '),
  ]);
  const eventBlock = [`[Events: ${entries.length}]`, ...entries.map(formatEntry).reverse()];
  return [['Tern problem report'], ...blocks, eventBlock]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

function formatEntry({ at, event: { type, ...fields } }: LogEntry): string {
  return [at, type, ...formatFields(fields, '=')].join(' ');
}

function formatFields(fields: ReportFields, separator: string): string[] {
  return Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}${separator}${value}`);
}
