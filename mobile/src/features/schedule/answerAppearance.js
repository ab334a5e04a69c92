export const ANSWER_ICONS = { yes: 'circle-outline', no: 'close', maybe: 'triangle-outline' };

/** Theme colour names by tally key, in the tally's order. */
export const ANSWER_COLORS = { yes: 'good', no: 'bad', maybe: 'accentText', noReply: 'secondary' };
