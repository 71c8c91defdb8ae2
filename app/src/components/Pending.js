import { EmptyState } from "./EmptyState";
import { ErrorBanner } from "./ErrorBanner";

/** Stands in for what a screen has asked the server for: a spinner, or why it failed with a way to try again. */
export function Pending({ error, reload, text }) {
  return error ? <ErrorBanner error={error} onRetry={reload} /> : <EmptyState busy text={text} />;
}
