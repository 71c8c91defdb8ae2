import Constants from "expo-constants";

/** The address that this build was made for; empty when each user must enter their company's. */
export const defaultServerAddress = () => Constants.expoConfig?.extra?.serverUrl ?? "";
