import { useTranslation } from "react-i18next";
import Screen from "#shell/Screen";

const IndexScreen = () => <Screen title={useTranslation().t("navigation.files")} />;

export default IndexScreen;
