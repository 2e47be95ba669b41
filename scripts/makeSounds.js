// Synthesises the app's sounds into assets/sounds/. Run with `npm run assets`.
import { writeFileSync } from 'node:fs';

const RATE = 22050;
const ATTACK_SECONDS = 0.006;

// Each note is [start in seconds, pitch in Hz, length in seconds, loudness].
const SOUNDS = {
  mark: [[0, 587, 0.09, 0.3]],
  erase: [[0, 392, 0.09, 0.26]],
  mistake: [
    [0, 247, 0.18, 0.34],
    [0.1, 208, 0.26, 0.34],
  ],
  hint: [
    [0, 784, 0.3, 0.22],
    [0.09, 1175, 0.4, 0.18],
  ],
  win: [523, 659, 784, 1047].map((pitch, order) => [order * 0.1, pitch, 0.7, 0.2]),
};

/** A struck wooden bar: a sine and a faint overtone that both die away. */
function strike(time, [start, pitch, length, loudness]) {
  const age = time - start;
  if (age < 0 || age > length) return 0;
  const fade = (1 - age / length) ** 3;
  const phase = 2 * Math.PI * pitch * age;
  return loudness * Math.min(1, age / ATTACK_SECONDS) * fade * (Math.sin(phase) + 0.12 * fade * Math.sin(4 * phase));
}

/** A mono 16-bit WAV file. */
function wavOf(notes) {
  const count = Math.ceil(RATE * Math.max(...notes.map(([start, , length]) => start + length)));
  const file = Buffer.alloc(44 + count * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(count * 2, 40);
  for (let sample = 0; sample < count; sample++) {
    const level = notes.reduce((sum, note) => sum + strike(sample / RATE, note), 0);
    file.writeInt16LE(Math.round(level * 32767), 44 + sample * 2);
  }
  return file;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), wavOf(notes));
}
