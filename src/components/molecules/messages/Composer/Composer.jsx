import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import IconButton from "#atoms/IconButton";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import { LIMITS } from "#core/common/limits.js";
import { getInputProps, inputStyle } from "./inputBehavior";
import { styles } from "./styles.js";
import { colors } from "#src/theme/palette.js";

/** `onChange` receives the changed part of `{ text, imageUrl }`. `Photo` is the component that shows a media URL. */
const Composer = ({ text, imageUrl, Photo, onChange, onAttach, onSend }) => {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const isTooLong = text.trim().length > LIMITS.textLength;
  const canSend = !isTooLong && Boolean(text.trim() || imageUrl);
  const sendMessage = () => {
    if (!canSend) return;
    onSend();
    inputRef.current.focus();
  };

  return (
    <View style={styles.bar}>
      {Boolean(imageUrl) && (
        <Row align="flex-start" gap={0} style={styles.note}>
          <Photo url={imageUrl} label={t("messages.photo")} />
          <IconButton
            icon="close-circle"
            color="muted"
            label={t("photo.remove")}
            onPress={() => onChange({ imageUrl: undefined })}
          />
        </Row>
      )}
      {isTooLong && (
        <Text variant="caption" color="danger" role="alert" style={styles.note}>
          {t("fieldErrors.too_long", { max: LIMITS.textLength })}
        </Text>
      )}
      <Row align="flex-end" gap={6}>
        <IconButton icon="camera-outline" label={t("photo.add")} onPress={onAttach} />
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t("messages.compose")}
          placeholder={t("messages.compose")}
          placeholderTextColor={colors.placeholder}
          value={text}
          onChangeText={(typedText) => onChange({ text: typedText })}
          style={[styles.input, inputStyle]}
          {...getInputProps(sendMessage)}
        />
        <IconButton
          icon="arrow-up"
          color="inverse"
          label={t("messages.send")}
          disabled={!canSend}
          onPress={sendMessage}
          style={styles.send}
        />
      </Row>
    </View>
  );
};

export default Composer;
