import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createTestClient } from '../support/users.js';

const MANUAL_URL = new URL('../../docs/server.md', import.meta.url);

/** Runs the shell block under "Backup and restore" in docs/server.md. */
export const runDocumentedRestore = async (databaseUrl, newDatabaseUrl) => {
  const manual = await readFile(MANUAL_URL, 'utf8');
  const [, script] = /## Backup and restore.*?```sh\n(.*?)```/s.exec(manual);
  const cwd = await mkdtemp(join(tmpdir(), 'takkyu-drill-'));
  const env = { ...process.env, DATABASE_URL: databaseUrl, NEW_DATABASE_URL: newDatabaseUrl };
  try {
    await promisify(execFile)('sh', ['-ec', script], { cwd, env });
  } finally {
    await rm(cwd, { recursive: true });
  }
};

/** Resolves to the responses of `server` to the treasurer of `club`, by path. */
export const readClubResponses = async (server, club) => {
  const { team, admin, treasurer } = club;
  const client = createTestClient({ baseURL: server.url }, treasurer.token);
  const paths = [
    '/me',
    '/notices',
    '/conversations',
    '/expenses',
    '/players?q=Aoi',
    `/players/${admin.id}/thread`,
    `/teams/${team.id}`,
    `/teams/${team.id}/rankings`,
    `/matches?teamId=${team.id}`,
    club.eventPath,
    club.expensePath,
    `${club.getPaymentPath(admin)}/history`,
  ];
  const responses = {};
  for (const path of paths) responses[path] = await client.get(path);
  return responses;
};
