import { buildApp } from './app.js';
import { readConfig } from './config.js';
import { openDatabase } from './database.js';

try {
  const config = readConfig(process.env);
  const db = await openDatabase(config);
  const app = await buildApp(db, config);
  app.addHook('onClose', () => db.destroy());
  const address = await app.listen({ host: config.host, port: config.port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  console.log(`Listening at ${address}, with ${config.databaseUrl ? 'PostgreSQL' : config.sqliteFile}`);
} catch (error) {
  console.error(`The server could not start.\n${error.message || error.code}`);
  process.exit(1);
}
