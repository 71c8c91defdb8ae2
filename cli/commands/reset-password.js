import { randomBytes } from "node:crypto";
import { dataOption, withDatabase } from "../data.js";

/** 64 random bits in groups of four, to be read out and typed on a phone. */
const newPassword = () => randomBytes(8).toString("hex").match(/.{4}/g).join("-");

async function reset(typedEmail, options) {
  const { emailSchema } = await import("../../core/validation.js");
  const { resetPassword } = await import("../../server/auth/credentials.js");
  const email = emailSchema.safeParse(typedEmail);
  if (!email.success) throw new Error(`${typedEmail} is not an e-mail address.`);

  const password = newPassword();
  const user = await withDatabase(options, (db, settings) => resetPassword({ db, settings }, email.data, password));
  console.log(`New password for ${user.email}: ${password}`);
  if (!user.active)
    console.error("This user is deactivated, and cannot sign in until the supervisor reactivates them.");
}

export function register(program) {
  program
    .command("reset-password")
    .description("give a user a new random password, and sign them out everywhere")
    .argument("<email>", "the user's e-mail address")
    .addOption(dataOption())
    .action(reset);
}
