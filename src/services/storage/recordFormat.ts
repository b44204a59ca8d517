import * as v from 'valibot';

/** The stored shape of one kind of record. A released version must stay readable. */
export interface RecordFormat<Value> {
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

export function encodeRecord<Value>(
  format: RecordFormat<Value>,
  value: NoInfer<Value>,
): string {
  return JSON.stringify({ version: format.version, value });
}

/** Returns null when `text` is not JSON, has another version or fails the schema. */
export function decodeRecord<Value>(
  format: RecordFormat<Value>,
  text: string,
): Value | null {
  const envelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(format.version), value: format.schema }),
  );
  const result = v.safeParse(envelopeSchema, text, { abortEarly: true });
  return result.success ? (result.output.value as Value) : null;
}
