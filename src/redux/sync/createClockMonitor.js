import {MINUTE_MS} from '~domain/dates/durations';
import {clockOffsetMeasured} from '../reducers/deviceSlice';

const MEASUREMENT_TTL_MS = 4 * MINUTE_MS;

export function createClockMonitor({store, adapters: {backend, clock}}) {
  let measuredAt = -Infinity;

  return {
    /** A device clock that was set in either direction also expires the offset. */
    async refreshOffset() {
      if (Math.abs(clock.now() - measuredAt) > MEASUREMENT_TTL_MS) {
        // A cold start delays the request, not the response, so the server's
        // time is compared with the time of arrival.
        const serverTime = await backend.runOperation('getServerTime');
        measuredAt = clock.now();
        store.dispatch(clockOffsetMeasured(serverTime - measuredAt));
      }
    },
  };
}
