/** Makes the server roll back every transaction in place of committing it, so each request meets the same data. */
export const rollBackEveryRequest = (server) => {
  const { services } = server.app;
  const { pool } = services;
  services.pool = {
    connect: async () => {
      const client = await pool.connect();
      return {
        query: (statement, values) =>
          client.query(typeof statement === "string" ? statement.replace(/COMMIT$/, "ROLLBACK") : statement, values),
        release: (error) => client.release(error),
      };
    },
  };
};
