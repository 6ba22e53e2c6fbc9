import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
    dataType: () => 'bytea',
    fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

/** Written with `Cipher.seal`. */
export const sealed = bytes;

export const moment = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });
export const uuidList = (name: string) => uuid(name).array().notNull().default([]);
export const randomId = () => uuid('id').primaryKey().defaultRandom();
