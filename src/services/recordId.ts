import {v7} from 'uuid';

/** Returns a UUIDv7. Its timestamp prefix sorts records by age and selects their stored value. */
export function createRecordId(): string {
  return v7();
}
