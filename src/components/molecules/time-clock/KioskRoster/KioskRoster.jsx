import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Avatar from "#atoms/Avatar";
import Card from "#atoms/Card";
import Grid from "#atoms/Grid";
import SearchField from "#atoms/SearchField";
import Text from "#atoms/Text";
import { filterBySearch } from "#core/common/collections.js";
import EmptyState from "#molecules/EmptyState";
import SummaryBanner from "#molecules/SummaryBanner";
import { useFormat } from "#src/hooks/useFormat.js";
import { useNow } from "#src/hooks/useNow.js";
import { styles } from "./styles.js";

const SEARCHABLE_EMPLOYEE_COUNT = 24;
const CLOCK_REFRESH_MS = 1000;

const WallClock = ({ restaurant }) => {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat(restaurant);
  const now = useNow(CLOCK_REFRESH_MS);
  const figure = { label: formatDate(now, "long"), value: formatTime(now), caption: t("timeClock.kiosk.prompt") };
  return <SummaryBanner icon="time-outline" figures={[figure]} />;
};

/** The kiosk's locked screen: the time and a card per employee. `children` are notices shown above them. */
const KioskRoster = ({ roster: { restaurant, employees }, onSelect, children }) => {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const [searchText, setSearchText] = useState("");
  const matches = filterBySearch(employees, searchText, (employee) => employee.name);
  const selectEmployee = (employee) => {
    setSearchText("");
    onSelect(employee);
  };

  return (
    <ScrollView
      role="main"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={{ marginLeft: left, marginRight: right, marginBottom: bottom }}
      contentContainerStyle={styles.content}
    >
      <WallClock restaurant={restaurant} />
      {children}
      {employees.length > SEARCHABLE_EMPLOYEE_COUNT && <SearchField value={searchText} onChange={setSearchText} />}
      <Grid columns={[2, 3, 5]}>
        {matches.map((employee) => (
          <Card key={employee.id} label={employee.name} onPress={() => selectEmployee(employee)} style={styles.card}>
            <Avatar name={employee.name} size={52} />
            <Text variant="title" align="center">
              {employee.name}
            </Text>
          </Card>
        ))}
      </Grid>
      {matches.length === 0 && (
        <EmptyState icon="people-outline" text={t(searchText ? "noMatches" : "timeClock.kiosk.empty")} />
      )}
    </ScrollView>
  );
};

export default KioskRoster;
