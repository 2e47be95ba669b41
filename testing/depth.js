/** `quick` under `npm test`, and `full` when the sweeps run the same file again (see jest.config.cjs). */
export const byDepth = (quick, full) => (globalThis.IS_SWEEP ? full : quick);
