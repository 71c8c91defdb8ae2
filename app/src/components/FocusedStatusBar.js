import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** Colours the status bar only while its screen is on top, since the screens under it stay mounted. */
export function FocusedStatusBar({ onDark }) {
  return useIsFocused() ? <StatusBar style={onDark ? "light" : "dark"} /> : null;
}
