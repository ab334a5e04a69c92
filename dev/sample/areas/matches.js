export const planMatches = () => {};
