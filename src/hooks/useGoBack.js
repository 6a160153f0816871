import { useRoute } from "@react-navigation/native";
import { router, useNavigation } from "expo-router";

/** Returns `goBack()`. A screen that was opened by a link has no history, and goes to its module's index instead. */
export const useGoBack = () => {
  const navigation = useNavigation();
  const isIndex = useRoute().name === "index";
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else if (isIndex) router.replace("/");
    else navigation.replace("index");
  };
};
