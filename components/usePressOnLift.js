/** A phone presses as the finger lifts, and needs no handlers for it. */
export const usePressOnLift = () => null;
