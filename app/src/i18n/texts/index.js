import { LANGUAGES } from "../../../../core/languages.js";
import account from "./account.json";
import bundle from "./bundle.json";
import camera from "./camera.json";
import common from "./common.json";
import detail from "./detail.json";
import errors from "./errors.json";
import help from "./help.json";
import home from "./home.json";
import integration from "./integration.json";
import loads from "./loads.json";
import progress from "./progress.json";
import results from "./results.json";
import review from "./review.json";
import rule from "./rule.json";
import server from "./server.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import signIn from "./signIn.json";
import stock from "./stock.json";
import team from "./team.json";
import unsent from "./unsent.json";

const TOPICS = {
  account,
  bundle,
  camera,
  common,
  detail,
  errors,
  help,
  home,
  integration,
  loads,
  progress,
  results,
  review,
  rule,
  server,
  settings,
  sharing,
  signIn,
  stock,
  team,
  unsent,
};

const textsIn = (language) =>
  Object.fromEntries(Object.entries(TOPICS).map(([topic, texts]) => [topic, texts[language]]));

/** {language: {topic: its texts}} */
export const APP_TEXTS = Object.fromEntries(LANGUAGES.map((language) => [language, textsIn(language)]));
