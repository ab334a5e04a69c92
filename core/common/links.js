/** Links that open the app. Both phone projects register this scheme. */
export const LINK_PREFIX = 'takkyubiyori://';
