import { sql } from "kysely";

const required = (column) => column.notNull();
const partOfMeasurement = (column) => column.notNull().references("measurements.id").onDelete("cascade");

export async function up(db) {
  await db.schema
    .createTable("measurements")
    .addColumn("id", "text", (column) => column.notNull().primaryKey())
    .addColumn("accountId", "text", (column) => column.notNull().references("accounts.id"))
    .addColumn("createdBy", "text", (column) => column.notNull().references("users.id"))
    .addColumn("bundleCode", "text", required)
    .addColumn("bundleCodeKey", "text", required)
    .addColumn("lumberType", "text", required)
    .addColumn("species", "text", required)
    .addColumn("grade", "text")
    .addColumn("thicknessMm", "double precision", required)
    .addColumn("defaultLengthMm", "integer", required)
    .addColumn("extraLengthsMm", "text", required)
    .addColumn("units", "text", required)
    .addColumn("referenceType", "text", required)
    .addColumn("notes", "text")
    .addColumn("status", "text", required)
    .addColumn("archivedFrom", "text")
    .addColumn("analysisId", "text", required)
    .addColumn("analysisStartedAt", "text", required)
    .addColumn("attempts", "integer", required)
    .addColumn("failureCode", "text")
    .addColumn("scalePxPerMm", "double precision")
    .addColumn("measuredThicknessMm", "double precision")
    .addColumn("warnings", "text", required)
    .addColumn("boardCount", "integer", required)
    .addColumn("volumeM3", "double precision", required)
    .addColumn("boardFeet", "double precision", required)
    .addColumn("photoId", "text", required)
    .addColumn("photoWidth", "integer", required)
    .addColumn("photoHeight", "integer", required)
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("submittedAt", "text")
    .addColumn("version", "integer", required)
    .addUniqueConstraint("measurementsBundleCode", ["accountId", "bundleCodeKey"])
    .addCheckConstraint("measurementsArchivedFrom", sql`(status = 'archived') = (archived_from is not null)`)
    .execute();
  await db.schema.createIndex("measurementsByStatus").on("measurements").columns(["status", "createdBy"]).execute();

  // Boards are always read and written as a whole, so they are one JSON value. They live apart from the measurement
  // so that lists and status changes never touch them.
  await db.schema
    .createTable("tallies")
    .addColumn("measurementId", "text", (column) => partOfMeasurement(column).primaryKey())
    .addColumn("survey", "text", required)
    .addColumn("plane", "text", required)
    .addColumn("boards", "text", required)
    .execute();

  // What the model found, before anyone corrected it.
  await db.schema
    .createTable("detections")
    .addColumn("measurementId", "text", (column) => partOfMeasurement(column).primaryKey())
    .addColumn("boards", "text", required)
    .execute();

  await db.schema
    .createTable("events")
    .addColumn("id", "text", required)
    .addColumn("measurementId", "text", partOfMeasurement)
    .addColumn("version", "integer", required)
    .addColumn("kind", "text", required)
    .addColumn("fromStatus", "text", required)
    .addColumn("toStatus", "text", required)
    .addColumn("byUser", "text", (column) => column.references("users.id"))
    .addColumn("comment", "text")
    .addColumn("totalsBefore", "text")
    .addColumn("totalsAfter", "text")
    .addColumn("at", "text", required)
    .addPrimaryKeyConstraint("eventsInOrder", ["measurementId", "version"])
    .execute();

  // Each measurement's latest place in its account's feed. The row outlives the measurement, and so marks its deletion.
  await db.schema
    .createTable("changes")
    .addColumn("measurementId", "text", (column) => column.notNull().primaryKey())
    .addColumn("accountId", "text", (column) => column.notNull().references("accounts.id"))
    .addColumn("position", "bigint", required)
    .addUniqueConstraint("changesInOrder", ["accountId", "position"])
    .execute();

  await db.schema
    .createTable("discardedFolders")
    .addColumn("folder", "text", (column) => column.notNull().primaryKey())
    .execute();
}
