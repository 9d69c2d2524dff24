import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { makeRoomForKeyboard } from "@/services/keyboardRoom";
import { App } from "./App";

void preventAutoHideAsync();
makeRoomForKeyboard();
registerRootComponent(App);
