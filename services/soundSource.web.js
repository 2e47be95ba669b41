import { Asset } from 'expo-asset';

/** Fetches a sound first: offline, this rejects where it can be caught, which the audio element would not. */
export async function soundSource(asset) {
  const response = await fetch(Asset.fromModule(asset).uri);
  return URL.createObjectURL(await response.blob());
}
