import { after, describe } from 'node:test';
import { startCluster } from './cluster.js';
import { defineFaultTests } from './faults.js';
import { createDueWork } from './jobs.js';
import { defineOutcomeTests } from './outcomes.js';
import { createDrillClub, createWorkload, startClubClients } from './workload.js';

const startDrill = async ({ clubCount, clientsPerClub, writeIntervalMs }, addCleanup) => {
  const cluster = await startCluster(addCleanup);
  const { servers } = cluster;
  const clubs = await Promise.all(
    Array.from({ length: clubCount }, () => createDrillClub(servers[0], clientsPerClub)),
  );
  await createDueWork(cluster, clubs);
  const clients = (await Promise.all(clubs.map((club) => startClubClients(servers, club)))).flat();
  for (const client of clients) addCleanup(client.stop);
  const workload = createWorkload(clients, writeIntervalMs);
  return { cluster, clubs, clients, workload, mailRecipients: [] };
};

/**
 * Starts the cluster and the clients, and defines the tests, which run in order. `clientsPerClub`
 * is even and at least 4. `waitsForTimeouts` adds an unresponsive database, and lets job locks
 * expire in real time.
 */
export const defineDrill = async (options) => {
  const cleanups = [];
  const runCleanups = async () => {
    while (cleanups.length > 0) await cleanups.pop()();
  };
  const drill = await startDrill(options, (cleanup) => cleanups.push(cleanup)).catch(
    async (error) => {
      await runCleanups();
      throw error;
    },
  );
  after(runCleanups);
  describe('during faults', () => defineFaultTests(drill, options));
  describe('after the faults', () => defineOutcomeTests(drill));
};
