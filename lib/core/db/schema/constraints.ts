import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

// CHECK constraints cannot contain bound parameters, so these builders inline their constant arguments.

export function isOneOf(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in ${[...values]}`.inlineParams();
}

export function hasLengthBetween(column: SQLiteColumn, minLength: number, maxLength: number): SQL {
  return sql`length(${column}) between ${minLength} and ${maxLength}`.inlineParams();
}
