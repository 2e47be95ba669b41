let worker;

/** Generates `{type, difficulty, seed}` in a Worker. */
export function generateInBackground(request) {
  const running = (worker ??= new Worker(new URL('./generate.worker.js', window.location.href)));
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve, reject) => {
    function giveUp() {
      if (worker === running) worker = undefined;
      reject(new Error('The generator could not be loaded'));
    }
    running.addEventListener('error', giveUp);
    port1.onmessage = ({ data: { puzzle, failure } }) => {
      running.removeEventListener('error', giveUp);
      port1.close();
      if (puzzle) resolve(puzzle);
      else reject(new Error(failure));
    };
    running.postMessage({ request }, [port2]);
  });
}
