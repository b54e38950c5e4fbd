import { Decimal } from 'decimal.js';

export function sumVolumes(records: { volume: string }[]): Decimal {
  return records.reduce((total, record) => total.plus(record.volume), new Decimal(0));
}
