// `npm run change-email -- old@example.com new@example.com` moves an account whose mailbox is lost to a new address.
import { emailField } from "#core/common/fields.js";
import { changeUserEmail } from "./modules/organization/users/emailRecovery.js";
import { createChangePublisher } from "./platform/changePublisher.js";
import { runInContext } from "./platform/context.js";
import { createPool } from "./platform/database.js";

const runCommand = async (addresses) => {
  if (addresses.length !== 2 || !addresses.every((address) => emailField.required().isValidSync(address))) {
    throw new Error("Usage: npm run change-email -- <old email> <new email>");
  }
  if (!process.env.DATABASE_URL) throw new Error("DATABASE_URL is not set");

  const [oldEmail, newEmail] = addresses.map((address) => emailField.cast(address));
  const pool = createPool(process.env.DATABASE_URL);
  const services = { pool, changePublisher: createChangePublisher(pool), clock: { now: () => new Date() } };
  try {
    const { user, organization } = await runInContext(services, {}, (context) =>
      changeUserEmail(context, oldEmail, newEmail),
    );
    console.log(
      `${user.displayName} of ${organization.name} now signs in as ${newEmail}. Their devices are signed out.`,
    );
  } finally {
    await services.changePublisher.stop();
    await pool.end();
  }
};

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});
