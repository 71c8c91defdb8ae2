import { Component } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { colors } from "../theme";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Text } from "./Text";

function Apology({ error, onGoOn }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" title={t("common.crashed")} text={t("common.workIsKept")}>
        <Button size="large" label={t("common.goHome")} onPress={onGoOn} />
        <Text variant="caption" selectable>
          {String(error)}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

/**
 * Stands in for a screen that could not be drawn. The user's work lies in the stores, and the sync goes on, so `onLeave`
 * only has to lead somewhere else.
 */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  goOn = () => {
    this.props.onLeave();
    this.setState({ error: null });
  };

  render() {
    return this.state.error ? <Apology error={this.state.error} onGoOn={this.goOn} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.ground },
  content: { flexGrow: 1 },
});
