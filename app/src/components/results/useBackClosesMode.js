import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Android's Back leaves the present tool first, and only then the screen. */
export function useBackClosesMode(mode, commands) {
  const takesBack = useIsFocused() && mode.name !== "browse" && Platform.OS === "android";
  useEffect(() => {
    if (!takesBack) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      commands.close();
      return true;
    });
    return () => listener.remove();
  }, [takesBack, commands]);
}
