import { useTranslation } from "react-i18next";
import { useRestaurants } from "#src/store/session.js";

/** Returns `getRestaurantName(nodeId)`. The name of a restaurant outside the user's scope is not known. */
export const useRestaurantName = () => {
  const { t } = useTranslation();
  const restaurants = useRestaurants();
  return (nodeId) => restaurants.find(({ id }) => id === nodeId)?.name ?? t("people.anotherRestaurant");
};
