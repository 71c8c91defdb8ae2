import { isSameDay } from "date-fns/isSameDay";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { headlineOf } from "../../../../core/tally.js";
import { useFormat } from "../../hooks/useFormat";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { hasResults } from "../../navigation/shortcuts";
import { useUser } from "../../state/sessionStore";
import { colors, radius, space } from "../../theme";
import { isUnsettled } from "../../utils/review";
import { Pill } from "../Pill";
import { StatusChip } from "../StatusChip";
import { Text } from "../Text";
import { Thumbnail } from "../Thumbnail";
import { Tick } from "../Tick";
import { Touchable } from "../Touchable";
import { Marks, Verdict } from "./Marks";

const TEXT_HEIGHT = 68;

/** The height of a row with the gap below it. Rows are all alike, so the list can jump far without measuring them. */
export const rowHeightAt = (fontScale) => Math.round(TEXT_HEIGHT * Math.max(1, fontScale)) + 2 * space.md + space.sm;

function State({ bundle, isReviewing }) {
  const { t } = useTranslation();
  if (bundle.upload?.refusal) return <Pill tone="danger" icon="alert-circle-outline" label={t("home.notSent")} />;
  return (
    <>
      {isReviewing ? (
        <Verdict bundle={bundle} />
      ) : (
        <StatusChip status={bundle.status} shippedAt={bundle.shippedAt} isUnsettled={isUnsettled(bundle)} />
      )}
      {bundle.isUnsent && <Pill tone="warning" icon="phone-portrait-outline" label={t("unsent.mark")} />}
    </>
  );
}

export const BundleRow = memo(function BundleRow({ bundle, height, today, isReviewing, isSelected, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rule } = headlineOf(bundle);
  const product = [bundle.species, format.bundleThickness(bundle), rule !== "measured" && t(`rule.short.${rule}`)];
  const thumbnail = usePhotoUri(bundle, "thumbnail");
  const isOwn = bundle.createdBy === useUser().id;
  const isMeasured = hasResults(bundle);
  const when = isSameDay(bundle.createdAt, today) ? format.time(bundle.createdAt) : format.date(bundle.createdAt);
  const origin = isOwn ? when : `${when} · ${bundle.createdByName}`;
  const destination = bundle.load && `${t("loads.name", { number: bundle.load.number })} · ${bundle.load.customer}`;
  const isTickable = isSelected !== undefined;
  return (
    <Touchable
      testID="bundle"
      role={isTickable ? "checkbox" : "button"}
      selected={isSelected}
      onPress={() => onOpen(bundle)}
      style={[styles.row, { height: height - space.sm }]}
    >
      {isTickable ? <Tick isOn={isSelected} /> : <Thumbnail uri={thumbnail} size={TEXT_HEIGHT} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} ellipsizeMode="middle" style={styles.wide}>
            {bundle.bundleCode}
          </Text>
          {isMeasured && <Text variant="heading">{format.amount(bundle)}</Text>}
        </View>
        <View style={styles.line}>
          <Text variant="caption" color={colors.textSecondary} numberOfLines={1} style={styles.wide}>
            {product.filter(Boolean).join(" · ")}
          </Text>
          {isMeasured && <Text variant="label">{t("common.pieces", { count: bundle.boardCount })}</Text>}
        </View>
        <View style={styles.line}>
          <State bundle={bundle} isReviewing={isReviewing} />
          {isMeasured && <Marks bundle={bundle} besideVerdict={isReviewing} />}
          {!bundle.isUnsent && (
            <Text variant="caption" numberOfLines={1} style={styles.origin}>
              {isReviewing ? bundle.createdByName : (destination ?? origin)}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  wide: { flex: 1 },
  origin: { flex: 1, textAlign: "right" },
});
