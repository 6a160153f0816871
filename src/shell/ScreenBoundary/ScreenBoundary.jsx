import { router } from "expo-router";
import { Component } from "react";
import { View } from "react-native";
import EmptyState from "#molecules/EmptyState";
import i18n from "#src/locales/i18n.js";
import { styles } from "./styles.js";

/** Confines a render error to one screen and offers a way back. React supports this only in a class. */
class ScreenBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  retryRender = () => this.setState({ hasFailed: false });

  openHome = () => {
    router.navigate("/");
    this.retryRender();
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View style={styles.container}>
        <EmptyState
          icon="bandage-outline"
          text={i18n.t("crash.text")}
          action={{ label: i18n.t("retry"), onPress: this.retryRender }}
          secondaryAction={{ label: i18n.t("goHome"), onPress: this.openHome }}
        />
      </View>
    );
  }
}

export default ScreenBoundary;
