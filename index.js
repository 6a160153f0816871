import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "./src/createApp.jsx";
import { routes } from "./src/routes.js";
import { registerOfflineShell } from "./src/services/device/offlineShell";
import { createNetworkServices } from "./src/services/networkServices.js";

// The web app is served by its own server. A phone build gets the address from EXPO_PUBLIC_API_URL.
const baseUrl = process.env.EXPO_OS === "web" ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!baseUrl) throw new Error("EXPO_PUBLIC_API_URL must be set when the phone app is built");

registerOfflineShell();
registerRootComponent(createApp({ routes, services: createNetworkServices(baseUrl) }));
