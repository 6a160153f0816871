import { useTranslation } from "react-i18next";
import { splitFolder } from "#core/files/folders.js";
import FileCard from "../FileCard/FileCard.jsx";

const FolderCard = ({ record: { name, parent, itemCount }, showsFolder, ...handlers }) => {
  const { t } = useTranslation();
  const details = [showsFolder && splitFolder(parent).join(" › "), t("files.itemCount", { count: itemCount })];
  return <FileCard name={name} icon="folder" tone="action" details={details} {...handlers} />;
};

export default FolderCard;
