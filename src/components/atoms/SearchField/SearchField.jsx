import { useTranslation } from "react-i18next";
import IconButton from "#atoms/IconButton";
import TextField from "#atoms/TextField";

const SearchField = ({ label, value, onChange, ...props }) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={label ?? t("search")}
      placeholder={label ?? t("search")}
      hideLabel
      icon="search-outline"
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      value={value}
      onChange={onChange}
      trailing={
        value ? (
          <IconButton icon="close-circle" color="placeholder" label={t("clear")} onPress={() => onChange("")} />
        ) : null
      }
      {...props}
    />
  );
};

export default SearchField;
