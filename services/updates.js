// A phone's store installs new versions, and all of an installed one is at hand.
export function keepUpToDate() {}

export async function restartIfOutdated() {}
