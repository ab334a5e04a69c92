import { PRACTICE } from '../../../../../test/support/practices.js';
import { getSetupValues, toLeaguesInput } from './setupValues';

const buildValues = (playerCount) => ({
  ...getSetupValues({ today: '2027-01-09' }),
  players: Array.from({ length: playerCount }, (_, index) => ({ guestName: `Guest ${index}` })),
});

test('an event ticks its Yes answers as members and its visitors as guests', () => {
  const event = {
    ...PRACTICE,
    roster: [
      { userId: 'aoi', displayName: 'Aoi Mori', answer: 'yes' },
      { userId: 'mei', displayName: 'Mei Kudo', answer: 'maybe' },
    ],
    visitors: [{ userId: 'jun', displayName: 'Jun Hara' }],
  };
  expect(getSetupValues({ today: '2027-01-09', event }).players).toEqual([
    { userId: 'aoi', displayName: 'Aoi Mori' },
    { guestName: 'Jun Hara', displayName: 'Jun Hara' },
  ]);
});

test('13 players are split by default', () => {
  expect(toLeaguesInput(buildValues(13), []).groups.map(({ length }) => length)).toEqual([7, 6]);
});

test('three players use one table', () => {
  expect(toLeaguesInput(buildValues(3), []).tableCount).toBe(1);
});
