import Constants from "expo-constants";

export const defaultServerAddress = () => Constants.expoConfig?.extra?.serverUrl || window.location.origin;
