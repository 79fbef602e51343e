import { existsSync } from 'node:fs';
import { WEB_BUILD_DIR } from '../../server/src/paths';
import { openMarket, type MarketOptions } from '../../server/test/market';

/** The test market on a real clock, with its jobs running, serving the app's web build. */
export function openWebMarket(options: MarketOptions = {}) {
  if (!existsSync(WEB_BUILD_DIR)) throw new Error('The web app is not built: run `npm run build`.');
  return openMarket({
    realTime: true,
    ...options,
    config: { webDir: WEB_BUILD_DIR, ...options.config },
  });
}
