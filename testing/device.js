import { randomBytes } from 'node:crypto';
import { LAYERS } from '../play/game.js';
import { parsePuzzleId } from '../play/puzzleIds.js';
import { createLocalBilling } from '../services/billing.js';
import { createStores } from '../stores/createStores.js';
import { createMemoryStorage } from './memoryStorage.js';
import { createStandInApi } from './standInApi.js';

export const randomId = () => randomBytes(16).toString('hex');

/** A new game as the stores see one. They never look inside the board, so it is a blank one. */
export function blankGame(id, fields) {
  const { type = 'sudoku', difficulty = 'easy' } = parsePuzzleId(id);
  return {
    id,
    puzzle: { id, type, difficulty, width: 2, height: 2, givens: {}, solution: {} },
    cells: { ...Object.fromEntries(LAYERS.map((name) => [name, []])), marks: [0, 0, 0, 0] },
    undoStack: [],
    redoStack: [],
    elapsedMs: 0,
    timerLimitMs: null,
    hintsUsed: 0,
    paid: null,
    status: 'in_progress',
    ...fields,
  };
}

export const withMove = (game, value) => ({
  ...game,
  cells: { ...game.cells, marks: [value, ...game.cells.marks.slice(1)] },
  undoStack: [...game.undoStack, [0, 0, game.cells.marks[0], value]],
  redoStack: [],
});

/** Launches the app's real stores on a made-up device. Each store's state is a getter: `device.progress.wallet`. */
export async function launchDevice(options = {}) {
  const {
    storage = createMemoryStorage(),
    api = createStandInApi(),
    gameCenter = { submit: async () => {} },
    now = () => Date.now(),
    billing = createLocalBilling({ storage, randomId, delayMs: 0 }),
    upgrade = (game) => game,
  } = options;
  const stores = createStores({ storage, api, gameCenter, billing, randomId, now, upgrade });
  await stores.load();

  const device = {
    storage,
    api,
    stores,
    open: (id) => device.games.open(id, () => blankGame(id)),
    save: (game) => stores.visitStores.save(game, { moved: true }),
    saveClock: (game, elapsedMs) => stores.visitStores.save({ ...game, elapsedMs }, { moved: false }),
    move: async (id, value) => device.save(withMove(await device.open(id), value)),
    solve: (id, fields) => device.progress.finish(blankGame(id, { elapsedMs: 60000, status: 'solved', ...fields })),
    /** Starts again from what is in storage now, without letting this launch save any more. */
    crash: (changes) => launchDevice({ ...options, api, storage: storage.snapshot(), ...changes }),
    async relaunch(changes) {
      await stores.suspend();
      return device.crash(changes);
    },
  };
  const hooks = {
    settings: 'useSettings',
    progress: 'useProgress',
    games: 'useGames',
    today: 'useToday',
    shop: 'useShop',
    sync: 'useSync',
    saving: 'useSaveStatus',
  };
  for (const [name, hook] of Object.entries(hooks)) Object.defineProperty(device, name, { get: stores[hook].getState });
  return device;
}
