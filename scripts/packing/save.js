import { writeFileSync } from 'node:fs';

/** Writes a module of puzzles/packed/ that exports `packed` as `name`. */
export function savePacked(file, name, packed, script) {
  const text = `// Built by scripts/${script}.\nexport const ${name} = ${JSON.stringify(packed, null, 1)};\n`;
  writeFileSync(new URL(`../../puzzles/packed/${file}`, import.meta.url), text);
  console.log(`${file}: ${Math.round(text.length / 1000)} KB`);
}
