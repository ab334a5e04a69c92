export const planMessages = () => {};
