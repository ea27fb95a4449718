/** `byteCount` is the size as JSON. Pages and accounts are limited by its sum. */
export type Sized<Value> = Value & { byteCount: number };

export function addByteCount<Value extends object>(value: Value): Sized<Value> {
  return { byteCount: Buffer.byteLength(JSON.stringify(value)), ...value };
}
