const required = (column) => column.notNull();
const onePerAccount = (column) => column.notNull().primaryKey().references("accounts.id");

export async function up(db) {
  await db.schema
    .createTable("apiKeys")
    .addColumn("accountId", "text", onePerAccount)
    .addColumn("keyHash", "text", (column) => column.notNull().unique())
    .addColumn("createdAt", "text", required)
    .execute();

  await db.schema
    .createTable("webhooks")
    .addColumn("accountId", "text", onePerAccount)
    .addColumn("url", "text", required)
    .addColumn("secret", "text", required)
    .addColumn("lastResult", "text")
    .execute();

  // The outbox. A message does not refer to its measurement, since news of a deletion must outlive it.
  await db.schema
    .createTable("webhookMessages")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("accountId", "text", (column) => column.notNull().references("webhooks.accountId").onDelete("cascade"))
    .addColumn("payload", "text", required)
    .addColumn("attempts", "integer", required)
    .addColumn("dueAt", "bigint", required)
    .execute();
  await db.schema.createIndex("webhookMessagesDue").on("webhookMessages").columns(["accountId", "dueAt"]).execute();

  await db.schema
    .createTable("supportMessages")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("userId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("language", "text", required)
    .addColumn("message", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
}
