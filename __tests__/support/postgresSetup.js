const { startPostgres } = require('./postgres');

module.exports = async () => {
  globalThis.testPostgres = await startPostgres();
  process.env.TEST_POSTGRES_URL = globalThis.testPostgres.url;
};
