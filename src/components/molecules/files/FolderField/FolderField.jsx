import { useTranslation } from "react-i18next";
import { splitFolder } from "#core/files/folders.js";
import SelectField from "#molecules/SelectField";

/** Picks the top level or one of `folders`, which are results of summarizeFolders. */
const FolderField = ({ folders, value, ...props }) => {
  const { t } = useTranslation();
  const paths = new Set(["", ...folders.map(({ folder }) => folder), value]);
  const options = [...paths].map((path) => ({
    value: path,
    label: splitFolder(path).join(" › ") || t("files.topFolder"),
  }));
  return <SelectField label={t("files.folder")} options={options} value={value} {...props} />;
};

export default FolderField;
