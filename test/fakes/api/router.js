import { commonErrors } from '@takkyu/core/common/errors.js';
import { ids } from '@takkyu/core/common/fields.js';
import { validateInput } from '@takkyu/core/common/validation.js';

/**
 * `routes` maps "METHOD /path/:param" to `{handle, status?, isPublic?, bodySchema?, querySchema?}`.
 * Returns `matchRoute(request)`, which returns `{route, params}` or throws `notFound`.
 */
export const createRouter = (routes) => {
  const entries = Object.entries(routes).map(([key, route]) => ({
    pattern: new RegExp(`^${key.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    route,
  }));
  return ({ method, path }) => {
    for (const { pattern, route } of entries) {
      const match = pattern.exec(`${method} ${path}`);
      if (match) return { route, params: { ...match.groups } };
    }
    throw commonErrors.notFound();
  };
};

/** Validates in Fastify's order: params, body, query. Every path parameter is an id. */
export const validateRequest = ({ bodySchema, querySchema }, params, { body, query }) => ({
  params: validateInput(ids(...Object.keys(params)), params),
  body: bodySchema ? validateInput(bodySchema, body) : body,
  query: querySchema ? validateInput(querySchema, query) : query,
});
