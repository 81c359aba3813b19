import { startRadar, startTiles } from '../standins/places';
import { startProgram } from '../support/program';
import { test as base } from './fixtures';

/** Adds `searching`: a second server that has a Radar key, with its stand-ins as `radar` and `tiles`. */
export const test = base.extend({
  searching: [
    async ({ settings }, provide) => {
      const [radar, tiles] = await Promise.all([startRadar(), startTiles()]);
      const program = await startProgram({
        RATE_LIMIT: 'off',
        ...settings,
        ...radar.settings,
        ...tiles.settings,
      });
      await provide({ url: program.url, radar, tiles });
      radar.release();
      await Promise.all([program.stop(), radar.stop(), tiles.stop()]);
    },
    { scope: 'worker' },
  ],
});

export const mapOf = (page, name) => page.getByRole('group', { name, exact: true });

export const pin = (scope, name) => scope.getByRole('img', { name });
