/** An installed app opens offline as it is; only the web twin has work to do. */
export function keepPageOffline() {}
