import { registerRootComponent } from "expo";
import { App } from "./App";
import { setUpWebPage } from "./src/device/webPage";

registerRootComponent(App);
setUpWebPage();
