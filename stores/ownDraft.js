import * as z from 'zod/mini';
import { create } from 'zustand';

const KEY = 'own-draft';
const draftSchema = z.object({ text: z.string(), digits: z.array(z.int().check(z.gte(0), z.lte(9))) });

/** What the player has entered of a puzzle of their own, and not yet played: pasted `text`, and a Sudoku's typed `digits`. */
export function createOwnDraft({ vault }) {
  let loading;
  const useOwnDraft = create((set, get) => ({
    text: '',
    digits: [],
    isLoaded: false,
    /** Not part of the start, which has no use for it. */
    load: () => (loading ??= vault.read(KEY, draftSchema).then((saved) => set({ ...saved, isLoaded: true }))),
    change(fields) {
      set(fields);
      vault.write(KEY, () => ({ text: get().text, digits: get().digits }));
    },
  }));
  return useOwnDraft;
}
