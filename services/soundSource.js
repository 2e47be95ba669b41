/** A phone's sounds are in the app. */
export const soundSource = async (asset) => asset;
