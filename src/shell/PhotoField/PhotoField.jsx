import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "#atoms/Button";
import Field from "#atoms/Field";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Touchable from "#atoms/Touchable";
import MediaImage from "#shell/MediaImage";
import PhotoDialog from "#shell/PhotoDialog";
import { styles } from "./styles.js";

/** The attach control. `value` is an array of media URLs, which are usable at once and upload in the background. */
const PhotoField = ({ value, onChange, maxCount = 6, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const urls = value ?? [];
  return (
    <Field {...fieldProps}>
      <Row wrap gap={12}>
        {urls.map((url) => (
          <View key={url}>
            <MediaImage url={url} label={fieldProps.label} />
            <Touchable
              label={t("photo.remove")}
              onPress={() => onChange(urls.filter((other) => other !== url))}
              style={styles.remove}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="inverse" />
              </View>
            </Touchable>
          </View>
        ))}
        {urls.length < maxCount && (
          <Button variant="secondary" icon="camera-outline" label={t("photo.add")} onPress={() => setIsAdding(true)} />
        )}
      </Row>
      {isAdding && <PhotoDialog onAttach={(url) => onChange([...urls, url])} onClose={() => setIsAdding(false)} />}
    </Field>
  );
};

export default PhotoField;
