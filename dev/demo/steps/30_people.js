import { addDays } from "../../../core/common/time.js";
import { DEMO_PIN, JOBS, NAMES_WITHOUT_ACCOUNT } from "../people/staff.js";

const hireStaff = async (demo, restaurant, restaurantIndex) => {
  const accounts = [restaurant.manager, ...restaurant.crew];
  const people = [
    ...accounts.map(({ user, email }) => ({ name: user.displayName, userId: user.id, email })),
    ...NAMES_WITHOUT_ACCOUNT[restaurantIndex].map((name) => ({ name })),
  ];
  const employees = [];
  for (const [index, person] of people.entries()) {
    const employee = await restaurant.manager.post("/employees", {
      ...JOBS[index],
      ...person,
      nodeId: restaurant.id,
      hireDate: addDays(demo.dates[0], -Math.ceil(demo.random() * 900)),
      phone: `(212) 555-01${10 + restaurantIndex * 20 + index}`,
    });
    await restaurant.manager.put(`/employees/${employee.id}/pin`, { pin: DEMO_PIN });
    employees.push(employee);
  }
  return employees;
};

/** Adds `employees` to each restaurant: its manager, its crew with accounts, then those without. */
export const loadStep = async (demo) => {
  demo.setClock(demo.dates[0], "07:00");
  for (const [index, restaurant] of demo.restaurants.entries()) {
    restaurant.employees = await hireStaff(demo, restaurant, index);
  }

  const [{ manager, employees }] = demo.restaurants;
  const effectiveDate = addDays(demo.today, -21);
  demo.setClock(effectiveDate, "09:00");
  await manager.post(`/employees/${employees[1].id}/pay-rates`, { rate: "16.25", effectiveDate });
};
