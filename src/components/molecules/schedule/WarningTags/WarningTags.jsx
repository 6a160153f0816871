import { useTranslation } from "react-i18next";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";

const WarningTags = ({ warnings = [] }) => {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {warnings.map((warning) => (
        <Tag
          key={warning}
          icon="warning-outline"
          tone={warning === "overlap" ? "danger" : "warning"}
          label={t(`schedule.warnings.${warning}`)}
        />
      ))}
    </Row>
  );
};

export default WarningTags;
