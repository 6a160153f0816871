import { Redirect } from "expo-router";

const NotFoundScreen = () => <Redirect href="/" />;

export default NotFoundScreen;
