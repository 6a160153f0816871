import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "#atoms/Button";
import Gradient from "#atoms/Gradient";
import Icon from "#atoms/Icon";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import Touchable from "#atoms/Touchable";
import { useLayout } from "#src/theme/sizes.js";
import { styles } from "./styles.js";

/** The gradient bar. `actions` are `{ icon, label, onPress }`: icons on phones, labelled buttons from tablet width. */
const HeaderBar = ({ title, subtitle, onPressSubtitle, leading, actions = [], trailing }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  return (
    <Gradient style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <Row gap={isTablet ? 8 : 0} style={styles.bar}>
        {leading}
        <Row grow>
          <Touchable label={t("switchNode", { name: subtitle })} onPress={onPressSubtitle} style={styles.titles}>
            <Text
              variant="heading"
              color="inverse"
              role="heading"
              aria-level={1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Row gap={4}>
                <Text variant="label" color="inverse" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                  {subtitle}
                </Text>
                {onPressSubtitle && <Icon name="chevron-down" size={14} color="inverse" />}
              </Row>
            )}
          </Touchable>
        </Row>
        {actions
          .filter(Boolean)
          .map((action) =>
            isTablet ? (
              <Button key={action.label} variant="glass" {...action} />
            ) : (
              <IconButton key={action.label} color="inverse" {...action} />
            ),
          )}
        {trailing}
      </Row>
    </Gradient>
  );
};

export default HeaderBar;
