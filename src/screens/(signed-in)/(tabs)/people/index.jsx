import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Avatar from "#atoms/Avatar";
import Column from "#atoms/Column";
import Grid from "#atoms/Grid";
import Row from "#atoms/Row";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { filterBySearch } from "#core/common/collections.js";
import ChipBar from "#molecules/ChipBar";
import RecordList from "#molecules/RecordList";
import Screen from "#shell/Screen";
import EmployeeCard from "#src/components/molecules/people/EmployeeCard/EmployeeCard.jsx";
import { useFormat } from "#src/hooks/useFormat.js";
import { usePermission, useSelectedNode } from "#src/store/session.js";
import { useEmployees } from "./api.js";
import { useRestaurantName } from "./useRestaurantName.js";

const openEmployee = ({ id }) => router.push({ pathname: "/people/employee", params: { id } });

const renderName = ({ name }) => (
  <Column grow>
    <Row gap={10}>
      <Avatar name={name} size={32} />
      <Text variant="title" numberOfLines={2}>
        {name}
      </Text>
    </Row>
  </Column>
);

const PeopleScreen = () => {
  const { t } = useTranslation();
  const node = useSelectedNode();
  const { formatDate, formatMoney } = useFormat();
  const getRestaurantName = useRestaurantName();
  const canEdit = usePermission("people.edit");
  const canSeePay = usePermission("people.pay");
  const [status, setStatus] = useState("active");
  const [searchText, setSearchText] = useState("");
  const query = useEmployees({ nodeId: node.id, status });
  const employees = filterBySearch(
    query.data ?? [],
    searchText,
    ({ name, position, email }) => `${name} ${position} ${email}`,
  );

  const addAction = canEdit && { icon: "add", label: t("people.add"), onPress: () => router.push("/people/edit") };
  const importAction = canEdit && {
    icon: "cloud-upload-outline",
    label: t("import"),
    onPress: () => router.push("/imports?kind=people"),
  };
  const emptyStates = {
    active: { icon: "people-outline", text: t("people.empty"), action: addAction, secondaryAction: importAction },
    terminated: { icon: "people-outline", text: t("people.noneTerminated") },
  };
  const statusOptions = ["active", "terminated"].map((value) => ({ value, label: t(`people.statuses.${value}`) }));

  return (
    <Screen title={t("navigation.people")} nodePicker="any" scroll={false} actions={[importAction, addAction]}>
      <RecordList
        query={query}
        records={employees}
        header={
          <Grid>
            <SearchField value={searchText} onChange={setSearchText} />
            <ChipBar label={t("status")} options={statusOptions} value={status} onChange={setStatus} />
          </Grid>
        }
        footer={
          employees.length > 0 && (
            <Text variant="caption" align="center">
              {t("people.count", { count: employees.length })}
            </Text>
          )
        }
        empty={searchText ? { icon: "search-outline", text: t("noMatches") } : emptyStates[status]}
        columns={[
          { label: t("name"), flex: 1.7, render: renderName },
          { label: t("people.position"), render: (employee) => employee.position },
          { label: t("restaurant"), render: (employee) => getRestaurantName(employee.nodeId) },
          { label: t("people.phone"), render: (employee) => employee.phone },
          { label: t("people.hireDate"), render: (employee) => formatDate(employee.hireDate) },
          canSeePay && {
            label: t("people.payRate"),
            align: "right",
            render: ({ payRate }) => (payRate ? formatMoney(payRate) : t("people.noRate")),
          },
        ]}
        onPressRecord={openEmployee}
        renderCard={(employee) => (
          <EmployeeCard
            employee={employee}
            restaurantName={employee.nodeId !== node.id && getRestaurantName(employee.nodeId)}
            onPress={() => openEmployee(employee)}
          />
        )}
      />
    </Screen>
  );
};

export default PeopleScreen;
