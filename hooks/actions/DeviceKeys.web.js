/** A browser's keys and controllers are heard on every screen, by `listen`. */
export const DeviceKeys = () => null;
