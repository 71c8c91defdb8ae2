import { useTranslation } from "react-i18next";
import { useServerAddress } from "../hooks/useServerAddress";
import { isExposed } from "../utils/serverAddress";
import { Banner } from "./Banner";

/** Shown while the server is reached over plain HTTP. */
export function NotPrivateBanner() {
  const { t } = useTranslation();
  if (!isExposed(useServerAddress())) return null;
  return <Banner tone="warning" icon="lock-open-outline" text={t("signIn.notPrivate")} />;
}
