import { useTranslation } from "react-i18next";
import Button from "#atoms/Button";
import Grid from "#atoms/Grid";
import InlineMessage from "#molecules/InlineMessage";
import SectionCard from "#molecules/SectionCard";
import SelectField from "#molecules/SelectField";
import { useAction } from "#src/hooks/useAction.js";
import { useFormat } from "#src/hooks/useFormat.js";

const LEFT_OUT = "leftOut";

/** Matches each location of the files to a restaurant. `onAddRestaurants(names)` is falsy when the role cannot add any. */
const LocationsCard = ({ locations, totals, restaurantOptions, onCorrect, onAddRestaurants }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const options = [...restaurantOptions, { value: LEFT_OUT, label: t("imports.locations.leaveOut") }];
  const unmatchedNames = locations.filter(({ name, nodeId }) => name && nodeId === undefined).map(({ name }) => name);
  const [addRestaurants, isAdding] = useAction(() => onAddRestaurants(unmatchedNames));

  const describeLocation = ({ nodeId, rowCount }) => {
    const sales = totals.find((restaurant) => restaurant.nodeId === nodeId && restaurant.from);
    return sales
      ? t("imports.locations.days", { count: sales.count, amount: formatMoney(sales.total) })
      : t("imports.locations.rows", { count: rowCount });
  };

  return (
    <SectionCard title={t("imports.locations.title")} padded>
      {unmatchedNames.length > 0 && (
        <InlineMessage tone="warning" text={t("imports.locations.unmatched", { count: unmatchedNames.length })} />
      )}
      <Grid columns={[1, 2, 3]}>
        {locations.map((location) => (
          <SelectField
            key={location.name}
            label={location.name || t("imports.locations.blank")}
            hint={describeLocation(location)}
            placeholder={t("chooseRestaurant")}
            options={options}
            value={location.nodeId === null ? LEFT_OUT : location.nodeId}
            onChange={(value) =>
              onCorrect({ locations: [{ name: location.name, nodeId: value === LEFT_OUT ? null : value }] })
            }
          />
        ))}
      </Grid>
      {unmatchedNames.length > 0 && onAddRestaurants && (
        <Button
          variant="secondary"
          icon="add"
          label={t("imports.locations.add", { count: unmatchedNames.length, name: unmatchedNames[0] })}
          loading={isAdding}
          onPress={addRestaurants}
        />
      )}
    </SectionCard>
  );
};

export default LocationsCard;
