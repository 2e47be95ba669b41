let worker;

/** As in generate.js, in a Worker. */
export function generateInBackground(request, { signal, onProgress }) {
  const running = (worker ??= new Worker(new URL('./generate.worker.js', window.location.href)));
  const { port1, port2 } = new MessageChannel();
  const listening = new AbortController();
  return new Promise((resolve, reject) => {
    const endWorker = (settle) => () => {
      running.terminate();
      worker = undefined;
      settle();
    };
    const giveUp = endWorker(() => reject(new Error('The generator could not be loaded')));
    running.addEventListener('error', giveUp, { signal: listening.signal });
    signal.addEventListener('abort', endWorker(resolve), { signal: listening.signal });
    port1.onmessage = ({ data: { progress, puzzle, failure } }) => {
      if (progress) onProgress(progress);
      else if (puzzle) resolve(puzzle);
      else reject(new Error(failure));
    };
    running.postMessage({ request }, [port2]);
  }).finally(() => {
    listening.abort();
    port1.close();
  });
}
