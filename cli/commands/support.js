import { Option } from "commander";
import { LANGUAGES } from "../../core/languages.js";
import { dataOption, wholeNumber, withDatabase } from "../data.js";

function describe({ createdAt, language, displayName, email, accountName, message }) {
  // Indented, so that no message can pass for the heading of another.
  const body = message.replace(/^/gm, "    ");
  return `${createdAt}  [${language}]  ${displayName} <${email}>, ${accountName}\n${body}\n`;
}

async function printMessages({ language, last, ...options }) {
  const { latestMessages } = await import("../../server/help/messages.js");
  const messages = await withDatabase(options, (db) => latestMessages(db, { language, limit: last }));
  console.log(messages.length > 0 ? messages.map(describe).join("\n") : "No messages.");
}

export function register(program) {
  program
    .command("support")
    .description("read the messages that users sent from the app's contact form, oldest first")
    .addOption(new Option("--language <code>", "only those in this language").choices(LANGUAGES))
    .addOption(new Option("--last <count>", "how many of the latest").argParser(wholeNumber(1, 1e6)).default(50))
    .addOption(dataOption())
    .action(printMessages);
}
