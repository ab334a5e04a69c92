export const planLeagues = () => {};
