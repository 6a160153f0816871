import { disableUser, enableUser } from "#server/modules/organization/users/service.js";
import { markRehired, markTerminated, markVoided } from "#server/modules/people/employment/service.js";
import { reopenFutureShifts } from "#server/modules/schedule/shifts/service.js";

/** Ends the employee's access and reopens their future shifts. Their punches stay, so hours worked still export. */
export const terminateEmployee = async (context, id, values) => {
  const employee = await markTerminated(context, id, values);
  const user = employee.userId && (await disableUser(context, employee.userId));
  await reopenFutureShifts(context, id);
  return { ...employee, accountStatus: user?.status ?? null };
};

/** Restores the employee and their sign-in. */
export const rehireEmployee = async (context, id, values) => {
  const employee = await markRehired(context, id, values);
  const user = employee.userId && (await enableUser(context, employee.userId));
  return { ...employee, accountStatus: user?.status ?? null };
};

export const voidEmployee = async (context, id, values) => {
  const employee = await markVoided(context, id, values);
  await reopenFutureShifts(context, id);
  return employee;
};
