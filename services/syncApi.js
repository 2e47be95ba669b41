import { create as createHttp } from 'axios';
import { jwtDecode } from 'jwt-decode';

const TIMEOUT_MS = 20000;
const RENEW_AHEAD_MS = 60000;
// A proxy's or a hotspot's own page is no answer, whatever its status.
const JSON_ONLY = { responseType: 'json', transitional: { silentJSONParsing: false } };

/** The HTTP status of a failed call; undefined when no answer came from the server itself. */
export const statusOf = ({ response }) => (response?.data?.error ? response.status : undefined);

/** Whether sending the same again could never work. The server refuses a write with these; a 403 or 404 is a gateway's. */
export const isRefusal = (error) => [400, 409, 413].includes(statusOf(error));

/** The server's answer once the group's data has been deleted. */
export const isGone = (error) => statusOf(error) === 410;

/**
 * The client of server/. It makes no request until a method is called.
 * @param secretStore Keeps the device's secret: `{read(), write(secret), clear()}`, all async.
 */
export function createSyncApi({ baseURL, secretStore, now }) {
  // Made for each call, so that a player who never syncs never loads axios.
  const http = () => createHttp({ baseURL, timeout: TIMEOUT_MS, ...JSON_ONLY });
  let session = null;
  let registering = null;

  async function forget() {
    session = null;
    await secretStore.clear();
  }

  async function register() {
    const secret = await secretStore.read();
    const anew = () => http().post('/devices', {});
    // A server that has never heard of the secret has lost its data, and the device starts afresh.
    const orAnew = (error) => (statusOf(error) === 401 ? anew() : Promise.reject(error));
    const { data } = await (secret ? http().post('/devices', { secret }).catch(orAnew) : anew());
    if (data.secret !== secret) await secretStore.write(data.secret);
    // The token's life is counted on this device's clock, which may be wrong.
    const { iat, exp } = jwtDecode(data.token);
    session = { token: data.token, renewAt: now() + (exp - iat) * 1000 - RENEW_AHEAD_MS };
  }

  function renew() {
    registering ??= register().finally(() => (registering = null));
    return registering;
  }

  async function call(request) {
    const send = () => http().request({ ...request, headers: { Authorization: `Bearer ${session?.token}` } });
    try {
      if (!session || now() >= session.renewAt) await renew();
      const response = await send().catch((error) =>
        statusOf(error) === 401 ? renew().then(send) : Promise.reject(error),
      );
      return response.data;
    } catch (error) {
      if (isGone(error)) await forget();
      throw error;
    }
  }

  return {
    /** `kind` is 'progress' or 'games'. */
    push: (kind, changes) => call({ method: 'put', url: `/sync/${kind}`, data: { [kind]: changes } }),
    pull: (cursor) => call({ url: '/sync', params: { cursor } }),
    submit: (result) => call({ method: 'post', url: '/results', data: result }),
    leaderboard: (board) => call({ url: `/leaderboards/${board}` }),
    createCode: () => call({ method: 'post', url: '/link/codes', data: {} }),
    join: (code) => call({ method: 'post', url: '/link', data: { code } }),
    unlink: () => call({ method: 'delete', url: '/link' }),
    deleteGroup: () => call({ method: 'delete', url: '/group' }).then(forget),
    isRegistered: async () => Boolean(await secretStore.read()),
  };
}
