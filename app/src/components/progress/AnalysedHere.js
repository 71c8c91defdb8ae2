import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { tallyAfter } from "../../editing/edits";
import { useFormat } from "../../hooks/useFormat";
import { useUnsentEdits } from "../../hooks/useUnsentEdits";
import { continueAt } from "../../navigation/shortcuts";
import { useIsSubmitting } from "../../state/workStore";
import { space } from "../../theme";
import { Button } from "../Button";
import { NextBundleButton } from "../NextBundleButton";
import { Text } from "../Text";
import { DiscardUpload } from "./DiscardUpload";
import { StageHeading } from "./StageHeading";

/** Stands in for Detail while a bundle's tally is only on this phone. */
export function AnalysedHere({ measurement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, upload } = measurement;
  const { history, fate } = useUnsentEdits(id, measurement);
  const isSubmitting = useIsSubmitting(id);
  const tally = fate === "waiting" ? tallyAfter(history.base, history.done) : measurement;
  const format = useFormat((tally.form ?? tally).units);
  // Results passes through here while the boards are read, and no button may flash up under a thumb.
  if (!measurement.boards) return <StageHeading title={t("common.loading")} />;
  return (
    <>
      <StageHeading
        icon={isSubmitting ? "cloud-upload-outline" : "phone-portrait-outline"}
        tone="info"
        title={t(isSubmitting ? "unsent.submission.willSubmit" : "progress.here.measured")}
        text={t("progress.here.exportsLater")}
      />
      <Text variant="title" style={styles.total}>
        {`${t("common.pieces", { count: tally.boardCount })} · ${format.amount(tally)}`}
      </Text>
      <DiscardUpload item={upload} />
      <View style={styles.row}>
        <Button
          kind="secondary"
          icon="camera-outline"
          label={t("common.retake")}
          onPress={() => navigation.navigate("Camera", { retakeId: id })}
          style={styles.button}
        />
        <Button
          kind="secondary"
          icon="create-outline"
          label={t("detail.actions.edit")}
          onPress={() => continueAt(navigation, "Results", { id })}
          style={styles.button}
        />
      </View>
      <NextBundleButton />
    </>
  );
}

const styles = StyleSheet.create({
  total: { textAlign: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
