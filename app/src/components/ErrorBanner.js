import { useTranslation } from "react-i18next";
import { isStale } from "../api/client";
import { errorText } from "../api/errorText";
import { Banner } from "./Banner";

/**
 * Says why something failed; shows nothing while `error` is null. `onReload` is offered when the refusal means that the
 * screen is out of date, and `onRetry` otherwise.
 */
export function ErrorBanner({ error, onRetry, onReload, style }) {
  const { t } = useTranslation();
  if (!error) return null;
  const [onAction, labelKey] = onReload && isStale(error) ? [onReload, "common.reload"] : [onRetry, "common.retry"];
  return (
    <Banner
      tone="danger"
      text={errorText(error)}
      actionLabel={onAction && t(labelKey)}
      onAction={onAction}
      style={style}
    />
  );
}
