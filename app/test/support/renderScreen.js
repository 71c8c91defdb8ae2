import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, configure, render } from "@testing-library/react-native";
import "../../src/i18n";

// The default second can run out on a slow machine, where a component's first use also compiles it.
configure({ asyncUtilTimeout: 30_000 });

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

/** Shows one screen as a phone would. Resolves to the navigator, which also has the empty routes `otherRoutes`. */
export async function renderScreen(component, { params, otherRoutes = [] } = {}) {
  const navigator = { current: null };
  render(
    <NavigationContainer ref={navigator}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="UnderTest" component={component} initialParams={params} />
        {otherRoutes.map((name) => (
          <Stack.Screen key={name} name={name} component={Elsewhere} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => {});
  return navigator.current;
}
