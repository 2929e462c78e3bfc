import { z } from 'zod/v3';

type StoredFields = Record<string, unknown>;

export interface RecordFormat<T> {
  key: string;
  version: number;
  /** Indexed by released version. Each converts that version's fields to the next version's. */
  migrations?: Record<number, (fields: StoredFields) => StoredFields>;
  schema: z.ZodObject<z.ZodRawShape, 'strip', z.ZodTypeAny, T, unknown>;
  defaultValue: NoInfer<T>;
}

const envelopeSchema = z.object({
  version: z.number().int().positive(),
  data: z.record(z.unknown()),
});

export function serializeRecord<T>({ version }: RecordFormat<T>, data: T): string {
  return JSON.stringify({ version, data });
}

/** A field that is missing or invalid takes its default value, and the others are kept. */
export function parseRecord<T>(format: RecordFormat<T>, json: string | null): T {
  const fields = json === null ? {} : readCurrentFields(format, json);
  const validEntries = Object.entries(format.schema.shape).flatMap(([name, fieldSchema]) => {
    const result = fieldSchema.safeParse(fields[name]);
    return result.success ? [[name, result.data]] : [];
  });
  return { ...format.defaultValue, ...Object.fromEntries(validEntries) };
}

/** An array from which invalid items are dropped, so that one does not cost the others. */
export function createLenientArraySchema<Item>(
  itemSchema: z.ZodType<Item, z.ZodTypeDef, unknown>,
): z.ZodType<Item[], z.ZodTypeDef, unknown> {
  return z.array(z.unknown()).transform((items) =>
    items.flatMap((item) => {
      const result = itemSchema.safeParse(item);
      return result.success ? [result.data] : [];
    }),
  );
}

function readCurrentFields<T>(format: RecordFormat<T>, json: string): StoredFields {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(json));
    let fields = envelope.data;
    for (let version = envelope.version; version < format.version; version += 1) {
      fields = format.migrations?.[version]?.(fields) ?? fields;
    }
    return fields;
  } catch (error) {
    console.warn(`Stored record ${format.key} is corrupt; using its default value`, error);
    return {};
  }
}
