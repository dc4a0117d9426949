export function sumBy<Value>(
  values: Value[],
  getNumber: (value: Value, index: number) => number,
): number {
  return values.reduce((total, value, index) => total + getNumber(value, index), 0);
}
