import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { generateMutations } from './support/arbitraries.js';
import { startAccessFixture } from './support/fixture.js';
import { listFields } from './support/requestFields.js';

// Set both variables to search further than the default run does.
const SEED = Number(process.env.INPUT_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.INPUT_RUNS_PER_FIELD ?? 3);

const { club, routeTable, getAllowedCaller, sendAndRestore, stop } = await startAccessFixture();
after(stop);

for (const row of routeTable) {
  test(`${row.name} answers generated input without a server error`, () =>
    fc.assert(
      fc.asyncProperty(generateMutations(row.request, Object.values(club.ids)), async (request) => {
        const { status, text } = await sendAndRestore(getAllowedCaller(row), request);
        assert.ok(status < 500, text);
      }),
      { seed: SEED, numRuns: RUNS_PER_FIELD * (listFields(row.request).length + 1) },
    ));
}
