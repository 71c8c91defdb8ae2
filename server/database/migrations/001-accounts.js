import { sql } from "kysely";

const required = (column) => column.notNull();

export async function up(db) {
  await db.schema
    .createTable("users")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("accountId", "text", required)
    .addColumn("email", "text", (column) => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("language", "text", required)
    .addColumn("active", "integer", (column) => column.notNull().check(sql`active in (0, 1)`))
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("usersMembership", ["accountId", "id", "active"])
    .execute();

  // A role is not stored on the user. The account names its supervisor, and the foreign key holds only while that is
  // an active user of the same account, so no statement can leave an account with none, or with two.
  await db.schema
    .createTable("accounts")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("name", "text", required)
    .addColumn("supervisorId", "text", required)
    .addColumn("supervisorActive", "integer", (column) => column.notNull().defaultTo(1))
    .addColumn("defaultUnits", "text", required)
    .addColumn("species", "text", required)
    .addColumn("nextBundleNo", "bigint", required)
    .addColumn("createdAt", "text", required)
    .addCheckConstraint("accountsSupervisorIsActive", sql`supervisor_active = 1`)
    .addForeignKeyConstraint("accountsSupervisor", ["id", "supervisorId", "supervisorActive"], "users", [
      "accountId",
      "id",
      "active",
    ])
    .execute();

  await db.schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", (column) => column.notNull().primaryKey())
    .addColumn("userId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("createdAt", "text", required)
    .execute();
  await db.schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await db.schema
    .createTable("invites")
    .addColumn("code", "text", (column) => column.notNull().primaryKey())
    .addColumn("accountId", "text", (column) => column.notNull().references("accounts.id"))
    .addColumn("usedBy", "text", (column) => column.references("users.id"))
    .addColumn("createdAt", "text", required)
    .addColumn("expiresAt", "text", required)
    .execute();
  await db.schema.createIndex("invitesByAccount").on("invites").column("accountId").execute();
}
