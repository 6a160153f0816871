import { useTranslation } from "react-i18next";
import Column from "#atoms/Column";
import TextField from "#atoms/TextField";
import { filterBySearch } from "#core/common/collections.js";
import ChoiceField from "#molecules/ChoiceField";

const MAX_SUGGESTION_COUNT = 6;

/** A TextField that offers the matching `suggestions`, so that one storage area or unit keeps one spelling. */
const SuggestedTextField = ({ suggestions, ...props }) => {
  const { t } = useTranslation();
  const text = props.value ?? "";
  const distinctSuggestions = [...new Set(suggestions)].filter(Boolean);
  const matches = distinctSuggestions.includes(text) ? [] : filterBySearch(distinctSuggestions, text, String);
  return (
    <Column gap={0}>
      <TextField {...props} />
      {matches.length > 0 && (
        <ChoiceField
          label={t("inventory.item.suggestions")}
          hideLabel
          options={matches.slice(0, MAX_SUGGESTION_COUNT).map((value) => ({ value, label: value }))}
          onChange={props.onChange}
        />
      )}
    </Column>
  );
};

export default SuggestedTextField;
