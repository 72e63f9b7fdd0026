import { makeRedirectUri } from "expo-auth-session";
import { getQueryParams } from "expo-auth-session/build/QueryParams";

/** Leads a sign-in link to its screen with the token alone. Other links pass as they are. */
export function redirectSystemPath({ path: link }: { path: string }): string {
  if (!link.includes("token=") || !link.startsWith(makeRedirectUri({ path: "sign-in" })))
    return link;
  const { token = "" } = getQueryParams(link).params;
  return `/sign-in?token=${encodeURIComponent(token)}`;
}
