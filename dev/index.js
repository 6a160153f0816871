import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createApp } from "../src/createApp.jsx";
import { routes } from "../src/routes.js";
import { createNetworkServices } from "../src/services/networkServices.js";
import { addLocalNotifications } from "./stand-ins/localNotifications.js";

// The API runs on the computer that serves this bundle.
const host = process.env.EXPO_OS === "web" ? window.location.hostname : Constants.expoConfig.hostUri.split(":")[0];
const services = createNetworkServices(`http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`);

registerRootComponent(createApp({ routes, services: addLocalNotifications(services) }));
