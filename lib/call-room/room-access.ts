import type { EndpointOutput } from '@traklin/domain/endpoints';

/** A third of the lifetime of TURN credentials. */
const MAX_AGE_MS = 20 * 60_000;

export type RoomGrant = EndpointOutput<'joinCall'>;

/** Caches the answer of POST /calls/:id/join, so that pressing Join costs no extra request. */
export function createRoomAccess(requestGrant: () => Promise<RoomGrant>) {
  let cache: { grant: RoomGrant; fetchedAtMs: number } | null = null;

  async function fetchGrant(): Promise<RoomGrant> {
    const grant = await requestGrant();
    cache = { grant, fetchedAtMs: Date.now() };
    return grant;
  }

  return {
    fetchGrant,
    getCachedGrant: () => cache?.grant,
    async getFreshGrant(): Promise<RoomGrant> {
      return cache && Date.now() - cache.fetchedAtMs < MAX_AGE_MS ? cache.grant : fetchGrant();
    },
  };
}
