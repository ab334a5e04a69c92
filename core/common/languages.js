export const LANGUAGES = ['ja', 'en'];
