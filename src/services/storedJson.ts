import type {Schema} from 'yup';

/** Returns null when `text` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(
  text: string | null,
  schema: Schema<Value>,
): Value | null {
  if (text === null) {
    return null;
  }
  try {
    return schema.validateSync(JSON.parse(text), {strict: true});
  } catch {
    return null;
  }
}
