/** Hands a path over to the installed app. Null here, since this is that app. */
export const openInPhoneApp: ((path: string) => void) | null = null;
