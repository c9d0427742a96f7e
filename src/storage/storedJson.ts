import { z, type ZodType } from 'zod';

/** Raise it together with a migration in `parseStoredJson`: older entries hold unsynced saves. */
const FORMAT_VERSION = 1;

const zEnvelope = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export function stringifyStoredJson(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns `null` when `text` is missing, corrupt or of another format version. */
export function parseStoredJson<Data>(
  text: string | null | undefined,
  schema: ZodType<Data>,
): Data | null {
  try {
    return schema.parse(zEnvelope.parse(JSON.parse(text ?? '')).data);
  } catch {
    return null;
  }
}
