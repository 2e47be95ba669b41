import * as z from 'zod/mini';

export const COLOR_BLIND_MODES = ['off', 'deuteranopia', 'protanopia', 'tritanopia'];
/** In minutes. */
export const DAILY_LIMITS = { min: 15, max: 240, step: 15 };

const FIELDS = {
  theme: [z.string(), 'system'],
  sounds: [z.boolean(), true],
  volume: [z.number().check(z.gte(0), z.lte(1)), 0.6],
  haptics: [z.boolean(), true],
  leftHanded: [z.boolean(), false],
  language: [z.nullable(z.string()), null],
  showMistakes: [z.boolean(), true],
  showClock: [z.boolean(), true],
  nudges: [z.boolean(), true],
  dailyLimitMin: [z.nullable(z.int().check(z.gte(DAILY_LIMITS.min), z.lte(DAILY_LIMITS.max))), null],
  colorBlindMode: [z.enum(COLOR_BLIND_MODES), 'off'],
  gameCenter: [z.boolean(), false],
};

export const isValidSetting = (name, value) => Object.hasOwn(FIELDS, name) && FIELDS[name][0].safeParse(value).success;

/** A value that only a newer version understands reads as the default, and stays in the document. */
export const settingsOf = ({ settings }) =>
  Object.fromEntries(
    Object.entries(FIELDS).map(([name, [, fallback]]) => {
      const value = settings[name]?.value;
      return [name, isValidSetting(name, value) ? value : fallback];
    }),
  );
