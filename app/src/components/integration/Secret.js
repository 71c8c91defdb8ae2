import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../../theme";
import { Button } from "../Button";
import { Text } from "../Text";

/** A key or secret, shown the one time that the server gives it. */
export function Secret({ title, value, testID }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(null);
  const isCopied = copied === value;
  return (
    <View style={styles.box}>
      <Text variant="label" color={tones.warning.ink}>
        {title}
      </Text>
      <Text variant="strong" selectable testID={testID}>
        {value}
      </Text>
      <Button
        icon={isCopied ? "checkmark" : "copy-outline"}
        label={t(isCopied ? "integration.copied" : "integration.copy")}
        onPress={async () => (await setStringAsync(value)) && setCopied(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, padding: space.md, borderRadius: radius.control, backgroundColor: tones.warning.fill },
});
