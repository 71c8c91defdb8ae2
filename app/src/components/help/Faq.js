import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, space, TOUCH } from "../../theme";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const TOPICS = ["markers", "noMarkers", "light", "recessed", "oddLengths", "mistakes", "unedged", "offline"];

function Question({ topic }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.topic}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.question}>
        <Text variant="strong" style={styles.words}>
          {t(`help.faq.${topic}.question`)}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} color={colors.textMuted} />
      </Touchable>
      {isOpen && (
        <Text color={colors.textSecondary} style={styles.answer}>
          {t(`help.faq.${topic}.answer`)}
        </Text>
      )}
    </View>
  );
}

/** The answers are part of the app, so they work offline. */
export function Faq() {
  const { t } = useTranslation();
  return (
    <Card title={t("help.faq.title")}>
      <View>
        {TOPICS.map((topic) => (
          <Question key={topic} topic={topic} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  question: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.md },
  words: { flex: 1 },
  answer: { paddingBottom: space.md },
});
