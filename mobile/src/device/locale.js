/**
 * Returns the phone's BCP 47 language tag, such as "ja-JP". iOS reports only a language listed
 * under CFBundleLocalizations in Info.plist.
 */
export const getLocale = () => new Intl.DateTimeFormat().resolvedOptions().locale;
