import { create } from 'zustand';
import { stampAfter } from '../play/merge.js';
import { isValidSetting, settingsOf } from '../play/settings.js';

/** Each setting by name, and `update({name: value})`. */
export function createSettings({ ledger, device, now }) {
  function stamp([name, value]) {
    if (!isValidSetting(name, value)) throw new RangeError(`${JSON.stringify(value)} is not a value of "${name}"`);
    const updatedAt = stampAfter(ledger.get().settings[name]?.updatedAt ?? 0, now());
    return [name, { value, updatedAt, device: device.id }];
  }

  const useSettings = create(() => ({
    ...settingsOf(ledger.get()),
    update: (values) => ledger.change({ settings: Object.fromEntries(Object.entries(values).map(stamp)) }),
  }));

  ledger.subscribe((progress, before) => {
    if (progress.settings !== before.settings) useSettings.setState(settingsOf(progress));
  });
  return useSettings;
}
