import type { Unsubscribe } from './subscription';

/**
 * Calls its listeners every `TICK_INTERVAL_MS`, also with the screen locked, where Android stops
 * JavaScript timers. On a phone the ticks come from the audio output, so subscribe only between
 * the `start` and `stop` of an audio client.
 */
export interface Ticker {
  subscribe(listener: () => void): Unsubscribe;
}
