import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { AccountScreen } from "../screens/AccountScreen";
import { BundleFormScreen } from "../screens/BundleFormScreen";
import { CameraScreen } from "../screens/CameraScreen";
import { DetailScreen } from "../screens/DetailScreen";
import { ExportPreviewScreen } from "../screens/ExportPreviewScreen";
import { HelpScreen } from "../screens/HelpScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { IntegrationScreen } from "../screens/IntegrationScreen";
import { LoadScreen } from "../screens/LoadScreen";
import { LoadsScreen } from "../screens/LoadsScreen";
import { MarkerSheetsScreen } from "../screens/MarkerSheetsScreen";
import { PackingListScreen } from "../screens/PackingListScreen";
import { ResultsScreen } from "../screens/ResultsScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { SignInScreen } from "../screens/SignInScreen";
import { StockScreen } from "../screens/StockScreen";
import { TagScreen } from "../screens/TagScreen";
import { TeamScreen } from "../screens/TeamScreen";
import { TutorialScreen } from "../screens/TutorialScreen";
import { useUser } from "../state/sessionStore";
import { linking } from "./linking";

const SIGNED_IN_SCREENS = {
  Home: HomeScreen,
  Camera: CameraScreen,
  BundleForm: BundleFormScreen,
  Results: ResultsScreen,
  Detail: DetailScreen,
  ExportPreview: ExportPreviewScreen,
  Tag: TagScreen,
  Stock: StockScreen,
  Loads: LoadsScreen,
  Load: LoadScreen,
  PackingList: PackingListScreen,
  Team: TeamScreen,
  Account: AccountScreen,
  Integration: IntegrationScreen,
  Settings: SettingsScreen,
  Help: HelpScreen,
  Tutorial: TutorialScreen,
  MarkerSheets: MarkerSheetsScreen,
};

const SIGNED_OUT_SCREENS = { SignIn: SignInScreen };

// A swipe on these screens moves the photo, and must not also go back.
const SCREENS_WITH_OWN_GESTURES = ["Camera", "Results"];

const Stack = createNativeStackNavigator();

const optionsOf = ({ route }) => ({
  headerShown: false,
  gestureEnabled: !SCREENS_WITH_OWN_GESTURES.includes(route.name),
  orientation: route.name === "Results" ? "default" : "portrait_up",
});

const guarded = ({ navigation, children }) => (
  <ErrorBoundary onLeave={() => navigation.canGoBack() && navigation.popToTop()}>{children}</ErrorBoundary>
);

export function RootNavigator() {
  const screens = useUser() ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS;
  return (
    <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={optionsOf} screenLayout={guarded}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
