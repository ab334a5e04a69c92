import { randomUUID } from 'node:crypto';

/** Resolves to the acknowledgement: `{message}` or `{error}`. */
export const sendMessage = (socket, recipient, text = 'Hello', id = randomUUID()) =>
  socket.emitWithAck('message:send', { id, to: recipient.id, text });

/** Sends "Message 1" to "Message `count`" in order, and resolves to the last acknowledgement. */
export const sendMessages = async (socket, recipient, count) => {
  let acknowledgement;
  for (let number = 1; number <= count; number += 1) {
    acknowledgement = await sendMessage(socket, recipient, `Message ${number}`);
  }
  return acknowledgement;
};

export const listPayloads = (socket, eventName) =>
  socket.receivedEvents.filter(([event]) => event === eventName).map(([, payload]) => payload);

/** Two discoverable users who share no team, each with a connected `socket`. */
export const createStrangers = (backend) =>
  Promise.all(
    ['Aoi Mori', 'Mei Kudo'].map(async (displayName) => {
      const user = await backend.signUp(displayName, { discoverable: true });
      return { ...user, socket: await backend.connect(user) };
    }),
  );
