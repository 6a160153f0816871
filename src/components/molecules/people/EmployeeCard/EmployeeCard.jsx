import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Icon from "#atoms/Icon";
import Row from "#atoms/Row";
import Text from "#atoms/Text";
import RecordCard from "#molecules/RecordCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

const ContactLine = ({ icon, text }) =>
  text === "" ? null : (
    <Row gap={5} style={styles.contact}>
      <Icon name={icon} size={14} color="action" />
      <Text variant="caption" numberOfLines={1}>
        {text}
      </Text>
    </Row>
  );

/** `employee.payRate` is undefined when pay is hidden, and null when there is none. */
const EmployeeCard = ({ employee, restaurantName, onPress }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { name, position, payRate, phone, email, status } = employee;
  const activeTone = payRate === null ? "warning" : "action";
  return (
    <RecordCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={[position, restaurantName].filter(Boolean).join(" · ")}
      tone={status === "active" ? activeTone : "neutral"}
      tags={[payRate === null && { label: t("people.noRate"), tone: "warning" }]}
      figure={payRate ? formatMoney(payRate) : undefined}
      figureCaption={t("people.perHour")}
      onPress={onPress}
    >
      {Boolean(phone || email) && (
        <Row wrap style={styles.contacts}>
          <ContactLine icon="call-outline" text={phone} />
          <ContactLine icon="mail-outline" text={email} />
        </Row>
      )}
    </RecordCard>
  );
};

export default EmployeeCard;
