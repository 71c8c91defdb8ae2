import { sql } from "kysely";

const required = (column) => column.notNull();
const user = (column) => column.references("users.id");

/** Transfers were not recorded, so former supervisors are known by having founded the account or acted as one. */
function markFormerSupervisors(db) {
  return sql`
    update users set supervised_until = ${new Date().toISOString()}
    where id not in (select supervisor_id from accounts) and (
      id not in (select used_by from invites where used_by is not null)
      or id in (select by_user from events where kind = 'status' and to_status in ('locked', 'redo_requested', 'archived'))
    )`.execute(db);
}

export async function up(db) {
  // One row, which backups leave out. The first timeline has no name, as its cursors have none.
  await db.schema
    .createTable("timeline")
    .addColumn("onlyRow", "integer", (column) =>
      column
        .notNull()
        .primaryKey()
        .check(sql`only_row = 1`),
    )
    .addColumn("name", "text", required)
    .execute();
  await db.insertInto("timeline").values({ onlyRow: 1, name: "" }).execute();

  await db.schema
    .createTable("teamEvents")
    .addColumn("accountId", "text", (column) => column.notNull().references("accounts.id"))
    .addColumn("number", "integer", required)
    .addColumn("kind", "text", required)
    .addColumn("byUser", "text", user)
    .addColumn("toUser", "text", user)
    .addColumn("at", "text", required)
    .addPrimaryKeyConstraint("teamEventsInOrder", ["accountId", "number"])
    .execute();
  await sql`
    insert into team_events (account_id, number, kind, to_user, at)
    select account_id, row_number() over (partition by account_id order by created_at, id),
      case when id in (select used_by from invites) then 'joined' else 'founded' end, id, created_at
    from users`.execute(db);

  await db.schema
    .createTable("resetCodes")
    .addColumn("userId", "text", (column) => user(column).notNull().primaryKey())
    .addColumn("accountId", "text", (column) => column.notNull().references("accounts.id"))
    .addColumn("codeHash", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await db.schema.alterTable("invites").addColumn("createdBy", "text", user).execute();
  await db.schema.alterTable("users").addColumn("supervisedUntil", "text").execute();
  await markFormerSupervisors(db);

  await db.schema
    .alterTable("accounts")
    .addColumn("isGuest", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .alterTable("measurements")
    .addColumn("photoBytes", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema
    .createIndex("measurementsByAge")
    .on("measurements")
    .columns(["accountId", "createdAt", "id"])
    .execute();
}
