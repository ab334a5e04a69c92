export const planBooks = () => {};
