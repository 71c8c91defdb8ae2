import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { colors, radius, space } from "../../theme";
import { Card } from "../Card";
import { IconBadge } from "../IconBadge";
import { LOAD_ICON } from "../loads/LoadPill";
import { STATUS_LOOKS } from "../StatusChip";
import { Text } from "../Text";

const EVENT_LOOKS = {
  edit: { icon: "create-outline", tone: "warning" },
  retake: { icon: "camera-outline", tone: "accent" },
  uploaded: { icon: "cloud-upload-outline", tone: "neutral" },
  analysed: { icon: "scan-outline", tone: "accent" },
  unlocked: { icon: "lock-open-outline", tone: "accent" },
  restored: { icon: "arrow-undo-outline", tone: "neutral" },
  ship: { icon: LOAD_ICON, tone: "success" },
  unship: { icon: "arrow-undo-outline", tone: "warning" },
  reopened: STATUS_LOOKS.draft,
};

/** What happened, where the new status alone would not say it; otherwise null. */
function nameOf({ kind, fromStatus, toStatus }) {
  if (kind !== "status") return kind;
  if (fromStatus === "archived") return "restored";
  if (toStatus === "draft") return fromStatus === "analysing" ? "analysed" : "reopened";
  if (toStatus === "analysing" && fromStatus !== "failed") return "uploaded";
  return fromStatus === "locked" && toStatus === "submitted" ? "unlocked" : null;
}

/** A draft is saved many times while it is corrected, and one person's run of saves reads as one edit. */
function withEditsJoined(events) {
  const joined = [];
  for (const event of events) {
    const last = joined.at(-1);
    const goesOn = event.kind === "edit" && last?.kind === "edit" && last.byUser === event.byUser;
    if (goesOn && event.toStatus !== "submitted") joined.splice(-1, 1, { ...event, totalsBefore: last.totalsBefore });
    else joined.push(event);
  }
  return joined;
}

function Event({ event, format }) {
  const { t } = useTranslation();
  const name = nameOf(event);
  const title = name ? `detail.events.${name}` : `trade.statuses.${event.toStatus}`;
  const totalsText = (totals) => `${t("common.pieces", { count: totals.boardCount })}, ${format.amount(totals)}`;
  return (
    <View role="listitem" style={styles.event}>
      <IconBadge size={36} {...(name ? EVENT_LOOKS[name] : STATUS_LOOKS[event.toStatus])} />
      <View style={styles.words}>
        <Text variant="strong">{t(name === "analysed" && event.byUser ? "progress.here.measured" : title)}</Text>
        <Text variant="caption">{[format.dateTime(event.at), event.byUserName].filter(Boolean).join(" · ")}</Text>
        {event.totalsBefore && <Text>{`${totalsText(event.totalsBefore)} → ${totalsText(event.totalsAfter)}`}</Text>}
        {event.comment && (
          <Text selectable style={styles.comment}>
            {event.comment}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Who did what to the bundle and when, with their comments, latest first. */
export function History({ measurement: { statusEvents, units } }) {
  const { t } = useTranslation();
  const format = useFormat(units);
  return (
    <Card title={t("detail.history")}>
      <View role="list" style={styles.list}>
        {withEditsJoined(statusEvents)
          .reverse()
          .map((event) => (
            <Event key={event.id} event={event} format={format} />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  event: { flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: 2 },
  comment: { marginTop: space.xs, padding: space.sm, borderRadius: radius.chip, backgroundColor: colors.ground },
});
