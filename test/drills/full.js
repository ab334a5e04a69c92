import { defineDrill } from './drill.js';

await defineDrill({
  clubCount: 10,
  clientsPerClub: 20,
  writeIntervalMs: 10_000,
  waitsForTimeouts: true,
});
