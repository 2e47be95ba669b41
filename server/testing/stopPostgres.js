export default function stopPostgres() {
  globalThis.postgresCluster.stop();
}
