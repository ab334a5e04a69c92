const ROLE_TONES = { admin: 'accentText', treasurer: 'info' };

/** Returns the Badge props of `role`, or null for a plain member. */
export const getRoleBadge = (t, role) =>
  ROLE_TONES[role] ? { label: t(`teams.roles.${role}`), tone: ROLE_TONES[role] } : null;
