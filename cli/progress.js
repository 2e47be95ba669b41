import { Presets, SingleBar } from 'cli-progress';

/** A bar on standard error, or a counter if the total is unknown. It shows only in a terminal, and clears itself at the end. */
export function progressBar(label, total = 0) {
  const format = total > 0 ? `${label} {bar} {value}/{total} ({eta}s left)` : `${label} {value}`;
  const bar = new SingleBar({ format, clearOnComplete: true, linewrap: true }, Presets.shades_classic);
  bar.start(total, 0);
  return bar;
}

const NO_BAR = { increment() {}, stop() {} };

/** For commands that print as they go. In a terminal their own output shows the progress, and a bar would garble it. */
export const outputProgressBar = (label, total) => (process.stdout.isTTY ? NO_BAR : progressBar(label, total));
