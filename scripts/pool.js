import { availableParallelism } from 'node:os';
import { Tinypool } from 'tinypool';
import { progressBar } from '../cli/progress.js';

/** Gives `work` a `run(name, argument)` that calls a worker module's exports on all cores, under one progress bar. */
export async function onAllCores(workerUrl, { label, tasks }, work) {
  const pool = new Tinypool({
    filename: workerUrl.href,
    maxThreads: Number(process.env.CORES ?? availableParallelism()),
  });
  const bar = progressBar(label, tasks);
  try {
    return await work((name, argument) => pool.run(argument, { name }).finally(() => bar.increment()));
  } finally {
    bar.stop();
    await pool.destroy();
  }
}
