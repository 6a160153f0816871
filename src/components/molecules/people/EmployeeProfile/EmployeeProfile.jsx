import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import Avatar from "#atoms/Avatar";
import Column from "#atoms/Column";
import Row from "#atoms/Row";
import Tag from "#atoms/Tag";
import Text from "#atoms/Text";
import ListRow from "#molecules/ListRow";
import SectionCard from "#molecules/SectionCard";
import { useFormat } from "#src/hooks/useFormat.js";
import { styles } from "./styles.js";

// A tablet or desktop may have no app for the link. The number or address is on screen either way.
const openContactLink = (url) => Linking.openURL(url).catch(() => {});

/** An employee's heading and HR details. Blank details are left out. */
const EmployeeProfile = ({ employee, getRestaurantName }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { name, position, status, phone, email, terminationDate } = employee;
  const details = [
    { icon: "storefront-outline", subtitle: t("people.homeRestaurant"), title: getRestaurantName(employee.nodeId) },
    {
      icon: "map-outline",
      subtitle: t("people.otherRestaurants"),
      title: employee.otherNodeIds.map(getRestaurantName).join(", "),
    },
    { icon: "briefcase-outline", subtitle: t("people.otherPositions"), title: employee.otherPositions.join(", ") },
    { icon: "calendar-outline", subtitle: t("people.hireDate"), title: formatDate(employee.hireDate) },
    { icon: "exit-outline", subtitle: t("people.lastDay"), title: terminationDate && formatDate(terminationDate) },
    { icon: "document-text-outline", subtitle: t("reason"), title: employee.terminationReason },
    {
      icon: "call-outline",
      subtitle: t("people.phone"),
      title: phone,
      onPress: () => openContactLink(`tel:${phone.replace(/[^\d+]/g, "")}`),
    },
    {
      icon: "mail-outline",
      subtitle: t("people.email"),
      title: email,
      onPress: () => openContactLink(`mailto:${email}`),
    },
    { icon: "medkit-outline", subtitle: t("people.emergencyContact"), title: employee.emergencyContact },
  ];
  return (
    <SectionCard>
      <Row gap={14} style={styles.heading}>
        <Avatar name={name} size={64} />
        <Column gap={4} grow>
          <Text variant="heading">{name}</Text>
          <Row wrap>
            {position !== "" && <Text color="muted">{position}</Text>}
            <Tag tone={status === "active" ? "good" : "neutral"} label={t(`people.statuses.${status}`)} />
          </Row>
        </Column>
      </Row>
      {details
        .filter((detail) => detail.title)
        .map((detail) => (
          <ListRow key={detail.icon} {...detail} />
        ))}
    </SectionCard>
  );
};

export default EmployeeProfile;
