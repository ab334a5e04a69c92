import { createZone } from '../../../server/src/features/schedule/zone.js';

export const TIME_ZONE = 'Asia/Tokyo';

/** The `zone` argument of the rules in core/schedule, for the server's default TIME_ZONE. */
export const zone = createZone(TIME_ZONE);
