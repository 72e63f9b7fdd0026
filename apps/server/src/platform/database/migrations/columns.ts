import type { ColumnDefinitionBuilder } from "kysely";

type Column = ColumnDefinitionBuilder;

export const required = (column: Column): Column => column.notNull();
export const primaryKey = (column: Column): Column => column.notNull().primaryKey();

/** A row that goes when its user's account is deleted. */
export const ownedByUser = (column: Column): Column =>
  column.notNull().references("users.id").onDelete("cascade");
