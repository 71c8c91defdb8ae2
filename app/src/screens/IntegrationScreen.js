import { useTranslation } from "react-i18next";
import { fetchIntegration } from "../api/integration";
import { Banner } from "../components/Banner";
import { ErrorBanner } from "../components/ErrorBanner";
import { ApiKeyCard } from "../components/integration/ApiKeyCard";
import { WebhookCard } from "../components/integration/WebhookCard";
import { OfflineBanner } from "../components/OfflineBanner";
import { Pending } from "../components/Pending";
import { Screen } from "../components/Screen";
import { useRequest } from "../hooks/useRequest";
import { useOnline } from "../state/connectionStore";
import { useUser } from "../state/sessionStore";

function Connections() {
  const request = useRequest(fetchIntegration);
  const { value: integration, error, reload } = request;
  const online = useOnline();
  if (!integration) return <Pending {...request} />;
  return (
    <>
      <OfflineBanner />
      <ErrorBanner error={online ? error : null} onRetry={reload} />
      <ApiKeyCard integration={integration} reload={reload} />
      <WebhookCard webhook={integration.webhook} reload={reload} />
    </>
  );
}

export function IntegrationScreen() {
  const { t } = useTranslation();
  const isSupervisor = useUser().role === "supervisor";
  return (
    <Screen title={t("integration.title")}>
      {isSupervisor ? <Connections /> : <Banner text={t("errors.supervisor_only")} />}
    </Screen>
  );
}
