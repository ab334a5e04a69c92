import { defineDrill } from './drill.js';

await defineDrill({
  clubCount: 2,
  clientsPerClub: 4,
  writeIntervalMs: 500,
  waitsForTimeouts: false,
});
