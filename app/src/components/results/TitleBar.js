import { memo } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH } from "../../theme";
import { BackButton } from "../BackButton";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { useResults } from "./ResultsContext";

const Bar = memo(function Bar({ measurementId, name, sizes, isEditable, openSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const title = (
    <View style={styles.words}>
      <Text variant="strong" color={colors.onDark} numberOfLines={1} role="heading">
        {name}
      </Text>
      <Text variant="caption" color={colors.onDarkMuted} numberOfLines={1}>
        {sizes}
      </Text>
    </View>
  );

  return (
    <View style={styles.bar}>
      <BackButton kind="onDark" />
      {isEditable ? (
        <Touchable label={t("results.editBundle")} onPress={() => openSheet("form")} style={styles.title}>
          {title}
          <Icon name="create-outline" size={20} color={colors.onDark} />
        </Touchable>
      ) : (
        <View style={styles.title}>{title}</View>
      )}
      <IconButton
        icon="document-text-outline"
        kind="onDark"
        label={t("results.openDetail")}
        onPress={() => navigation.popTo("Detail", { id: measurementId })}
      />
    </View>
  );
});

/** The bundle's name, which opens its form, between the ways back and to its Detail. */
export function TitleBar() {
  const { measurement, tally, isEditable, format, openSheet } = useResults();
  const { bundleCode, species, defaultLengthMm } = tally.form;
  return (
    <Bar
      measurementId={measurement.id}
      name={`${bundleCode} · ${species}`}
      sizes={`${format.bundleThickness(tally.form)} × ${format.length(defaultLengthMm)}`}
      isEditable={isEditable}
      openSheet={openSheet}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: 6,
    pointerEvents: "box-none",
  },
  title: {
    flex: 1,
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.smoke,
  },
  words: { flex: 1 },
});
