/** People and clubs made through the API, on the real server or on the in-memory fake. */
import { randomUUID } from 'node:crypto';
import axios from 'axios';

export const PASSWORD = 'forehand-drive';

/**
 * `get`, `post`, `put`, `patch` and `delete` resolve to the reply's body, or reject with the
 * error's `status`, `code`, `fields` and `details`. `http` is the axios instance beneath them.
 * `target` is axios settings: a `baseURL`, or the fake's `adapter`.
 */
export const createCaller = (target, token) => {
  const headers = token && { authorization: `Bearer ${token}` };
  const http = axios.create({ ...target, headers, proxy: false, validateStatus: null });
  const call = (method, emptyBody) => async (url, data) => {
    const { status, data: body } = await http.request({ method, url, data: data ?? emptyBody });
    if (status < 400) return body;
    const { code, fields, details } = body.error;
    const error = new Error(`${method} ${url}: ${status} ${JSON.stringify(body.error)}`);
    throw Object.assign(error, { status, code, fields, details });
  };
  return {
    http,
    get: call('GET'),
    post: call('POST', {}),
    put: call('PUT', {}),
    patch: call('PATCH', {}),
    delete: call('DELETE'),
  };
};

export const createPeople = (target) => {
  const stranger = createCaller(target);

  const enter = async (path, credentials) => {
    const { token, user } = await stranger.post(path, credentials);
    const { email, password } = credentials;
    return { ...createCaller(target, token), id: user.id, token, email, password };
  };

  /** Another session of the same person, as on a second phone. */
  const signIn = ({ email, password }) => enter('/auth/sign-in', { email, password });

  const signUp = async (displayName = 'Aoi Mori', profile = {}) => {
    const email = `${randomUUID()}@example.com`;
    const person = await enter('/auth/sign-up', { email, password: PASSWORD, language: 'en' });
    await person.patch('/me', { displayName, ...profile });
    return { ...person, displayName };
  };

  /** A team of three, one in each role. `join(name)` adds a plain member. */
  const createClub = async (name = 'Urawa TTC') => {
    const admin = await signUp('Aoi Mori');
    const team = await admin.post('/teams', { name });
    const { inviteCode } = await admin.post(`/teams/${team.id}/invite`);
    const join = async (displayName, profile) => {
      const person = await signUp(displayName, profile);
      await person.post('/teams/join', { code: inviteCode });
      return person;
    };
    const treasurer = await join('Kenji Ono');
    await admin.patch(`/teams/${team.id}/members/${treasurer.id}`, { role: 'treasurer' });
    return { team, inviteCode, admin, treasurer, member: await join('Mei Kudo'), join };
  };

  return { stranger, signIn, signUp, createClub };
};
