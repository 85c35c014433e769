export function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
