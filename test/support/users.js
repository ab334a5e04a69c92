/** Creates users and clubs through the API, on the real server or on the in-memory fake. */
import { randomUUID } from 'node:crypto';
import axios from 'axios';

export const PASSWORD = 'forehand-drive';

/**
 * `get`, `post`, `put`, `patch` and `delete` resolve to the response body, or reject with the
 * error's `status`, `code`, `fields` and `details`. `http` is the underlying axios instance.
 * `target` is an axios config: a `baseURL`, or the fake's `adapter`.
 */
export const createTestClient = (target, token) => {
  const headers = token && { authorization: `Bearer ${token}` };
  const http = axios.create({
    ...target,
    headers,
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });
  const createMethod = (method) => async (url, data) => {
    const { status, data: body } = await http.request({ method, url, data });
    if (status < 400) return body;
    const { code, fields, details } = body.error;
    const error = new Error(`${method} ${url}: ${status} ${JSON.stringify(body.error)}`);
    throw Object.assign(error, { status, code, fields, details });
  };
  return {
    http,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
};

export const createUserFactory = (target) => {
  const anonymous = createTestClient(target);

  const authenticate = async (path, credentials) => {
    const { token, user } = await anonymous.post(path, credentials);
    const { email, password } = credentials;
    return { ...createTestClient(target, token), id: user.id, token, email, password };
  };

  /** Another session of the same user, as on a second phone. */
  const signIn = ({ email, password }) => authenticate('/auth/sign-in', { email, password });

  const signUp = async (displayName = 'Aoi Mori', profile = {}) => {
    const email = `${randomUUID()}@example.com`;
    const user = await authenticate('/auth/sign-up', { email, password: PASSWORD, language: 'en' });
    await user.patch('/me', { displayName, ...profile });
    return { ...user, displayName };
  };

  /** A team of three, one in each role. `join(name)` adds a plain member. */
  const createClub = async (name = 'Urawa TTC') => {
    const admin = await signUp('Aoi Mori');
    const team = await admin.post('/teams', { name });
    const { inviteCode } = await admin.post(`/teams/${team.id}/invite`);
    const join = async (displayName, profile) => {
      const user = await signUp(displayName, profile);
      await user.post('/teams/join', { code: inviteCode });
      return user;
    };
    const treasurer = await join('Kenji Ono');
    await admin.patch(`/teams/${team.id}/members/${treasurer.id}`, { role: 'treasurer' });
    return { team, inviteCode, admin, treasurer, member: await join('Mei Kudo'), join };
  };

  return { anonymous, signIn, signUp, createClub };
};
