import { startCluster } from './postgres.js';

export default async function startPostgres() {
  globalThis.postgresCluster = await startCluster();
  process.env.TEST_POSTGRES_URL = globalThis.postgresCluster.url;
}
