import { Migrator } from "kysely";
import * as accounts from "./migrations/001-accounts.js";
import * as measurements from "./migrations/002-measurements.js";
import * as integrationAndHelp from "./migrations/003-integration-and-help.js";
import * as stacksAndQuestions from "./migrations/004-stacks-and-questions.js";
import * as safeHosting from "./migrations/005-safe-hosting.js";
import * as tallyRules from "./migrations/006-tally-rules.js";
import * as stockAndLoads from "./migrations/007-stock-and-loads.js";

const MIGRATIONS = {
  "001-accounts": accounts,
  "002-measurements": measurements,
  "003-integration-and-help": integrationAndHelp,
  "004-stacks-and-questions": stacksAndQuestions,
  "005-safe-hosting": safeHosting,
  "006-tally-rules": tallyRules,
  "007-stock-and-loads": stockAndLoads,
};

/** Applies the migrations that the database lacks. Refuses a database that a later release has migrated. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error(`The database could not be opened: ${error.message || error.code}`, { cause: error });
}
