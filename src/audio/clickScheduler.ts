import type { OutputContext } from '@/services/audioOutput';
import type { ClickScheduler } from '@/services/clickScheduler';
import type { Ticker } from '@/services/ticker';

export function createClickScheduler(_context: OutputContext, _ticker: Ticker): ClickScheduler {
  return {};
}
