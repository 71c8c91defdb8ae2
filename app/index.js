import { registerRootComponent } from "expo";
import { App } from "./App";
import { keepPageOffline } from "./src/device/offlinePage";

registerRootComponent(App);
keepPageOffline();
