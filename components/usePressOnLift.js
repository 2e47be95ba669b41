/** A phone presses as the finger lifts. */
export const usePressOnLift = (handlers) => handlers;
