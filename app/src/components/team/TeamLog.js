import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { fetchTeamLog } from "../../api/team";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorBanner } from "../ErrorBanner";
import { Text } from "../Text";

function LogEntry({ event: { kind, byUser, byUserName, toUser, toUserName, at } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const by =
    byUser && byUser !== toUser && t(kind === "joined" ? "team.log.invitedBy" : "team.log.by", { name: byUserName });
  return (
    <View testID="team-event">
      <Text variant="strong">{t(`team.log.kinds.${kind}`, { name: toUserName })}</Text>
      <Text variant="caption">{[format.dateTime(at), by].filter(Boolean).join(" · ")}</Text>
    </View>
  );
}

/** Events are numbered from 1 without gaps, so those of `kept` follow on only where they meet the `latest`. */
function joined(latest, kept) {
  const next = latest.at(-1).number - 1;
  const start = kept.findIndex(({ number }) => number === next);
  return start < 0 ? latest : [...latest, ...kept.slice(start)];
}

/** The team's log: the `latest` events, and earlier ones on request. */
export function TeamLog({ latest }) {
  const { t } = useTranslation();
  const [kept, setKept] = useState([]);
  const { run, busy, error } = useAction();
  const events = joined(latest, kept);
  const before = events.at(-1).number;
  const showEarlier = () => run(async () => setKept([...events, ...(await fetchTeamLog({ before }))]));
  return (
    <Card title={t("team.log.title")}>
      {events.map((event) => (
        <LogEntry key={event.number} event={event} />
      ))}
      <ErrorBanner error={error} />
      {before > 1 && <Button kind="secondary" label={t("team.log.earlier")} busy={busy} onPress={showEarlier} />}
    </Card>
  );
}
