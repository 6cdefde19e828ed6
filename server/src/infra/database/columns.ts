import type { ColumnDefinitionBuilder } from 'kysely';

export type Column = ColumnDefinitionBuilder;

export const required = (column: Column): Column => column.notNull();
export const key = (column: Column): Column => column.notNull().primaryKey();
export const unique = (column: Column): Column => column.notNull().unique();
export const ofUser = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');
