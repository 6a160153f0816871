import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StarIcon } from "react-native-star-rating-widget";
import Field from "#atoms/Field";
import Touchable from "#atoms/Touchable";
import { FORM_LIMITS } from "#core/forms/limits.js";
import { styles as fieldStyles } from "#src/components/atoms/Field/styles.js";
import { colors } from "#src/theme/palette.js";
import { styles } from "./styles.js";

const RATINGS = Array.from({ length: FORM_LIMITS.maxRating }, (_, index) => index + 1);

/**
 * `value` is an integer or null. Pressing the selected star clears it. Each of the library's stars is a radio button,
 * because its StarRating takes no keyboard input and sets a rating when a scroll gesture starts on it.
 */
const RatingField = ({ value, onChange, ...fieldProps }) => {
  const { t } = useTranslation();
  return (
    <Field {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[fieldStyles.box, fieldProps.error && fieldStyles.invalid]}
      >
        {RATINGS.map((rating, index) => (
          <Touchable
            key={rating}
            role="radio"
            label={t("forms.stars", { count: rating })}
            aria-checked={value === rating}
            onPress={() => onChange(value === rating ? null : rating)}
            style={styles.star}
          >
            <StarIcon
              index={index}
              size={32}
              type={rating <= value ? "full" : "empty"}
              color={rating <= value ? colors.action : colors.fieldBorder}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
};

export default RatingField;
