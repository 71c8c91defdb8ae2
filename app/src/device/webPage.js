/** An installed app has no page; only the web twin has work to do. */
export function setUpWebPage() {}
