import { handlesFees } from '@takkyu/core/teams/roles.js';

/** A plain member who is charged sees their own line's amount, which can differ from `amount`. */
export const getDisplayedAmount = ({ role, amount, totalCount, collected, outstanding }) =>
  handlesFees(role) || totalCount === 0 ? amount : collected + outstanding;
