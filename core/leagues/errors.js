import { defineErrors } from '../common/ApiError.js';

export const leagueErrors = defineErrors({
  pairingPlayed: [409, 'The pairing of indexA and indexB already has a match.'],
  pairingForfeited: [409, 'The pairing of indexA and indexB already has a forfeit.'],
});
