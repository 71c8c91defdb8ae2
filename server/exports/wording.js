/** A partner may read a sheet in another time zone, so it is named. */
export const formatMoment = (isoTime, { language, timeZone }) =>
  new Date(isoTime).toLocaleString(language, {
    year: "numeric",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    timeZoneName: "short",
    timeZone,
  });

/** The account's address on one line, or undefined. */
export const addressLine = ({ address }) => address?.replace(/,?\s*\n\s*/g, ", ");
