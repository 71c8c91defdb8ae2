import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { TapShield } from "./src/components/TapShield";
import { AnalyserHost } from "./src/device/analyser";
import { useStoredState } from "./src/hooks/useStoredState";
import { i18n } from "./src/i18n";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { colors } from "./src/theme";

export function App() {
  const ready = useStoredState();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>{ready && <RootNavigator />}</I18nextProvider>
      </SafeAreaProvider>
      <TapShield />
      <AnalyserHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.black },
});
