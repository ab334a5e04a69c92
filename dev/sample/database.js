import { serve } from '../../server/src/serve.js';
import { createDatabase, dropDatabase, renameDatabase } from '../postgres.js';
import { areaPlanners } from './areas/index.js';
import { createTimeline } from './timeline.js';

const seedSample = async (environment, signal) => {
  const timeline = createTimeline(new Date());
  const { context, stop } = await serve(
    { ...environment, PORT: 0, LOG_LEVEL: 'error' },
    timeline.clock,
  );
  try {
    const sample = { context, timeline, userIds: {}, teams: {} };
    for (const planArea of areaPlanners) planArea(sample);
    await timeline.runActions(signal);
  } finally {
    await stop();
  }
};

/** Seeds a staging database and renames it to `name`, so that `name` is complete or absent. */
export const createSampleDatabase = async (name, { environment, signal }) => {
  const stagingName = `${name}_staging`;
  // A killed process leaves its staging database behind.
  await dropDatabase(stagingName);
  const staging = await createDatabase(stagingName);
  try {
    await seedSample({ ...environment, DATABASE_URL: staging.url }, signal);
    await renameDatabase(stagingName, name);
  } catch (error) {
    await staging.drop();
    throw error;
  }
};
