import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

export const createId = () => createUuid();

/** An id that is stable for the component's lifetime, so a resubmitted create is idempotent. */
export const useNewId = () => useState(createId)[0];
