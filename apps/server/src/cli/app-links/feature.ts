import linkedScreens from "@football/domain/linked-screens" with { type: "json" };
import type { Context, Feature } from "../../platform/context";
import { ApiError } from "../../platform/http/api-error";

function unset(setting: string): never {
  throw new ApiError(404, "not_found", `${setting} is not set.`);
}

/** The two files with which iOS and Android check that our links may open the installed app. */
export function appLinksFeature({ settings }: Context): Feature {
  const { ios, android } = settings.phoneApps;
  return {
    routes({ file }) {
      file("/.well-known/apple-app-site-association", async () => {
        if (!ios) unset("IOS_APP_ID");
        const components = linkedScreens.map((screen) => ({ "/": `/${screen}/*` }));
        return Response.json({ applinks: { details: [{ appIDs: [ios.appId], components }] } });
      });
      file("/.well-known/assetlinks.json", async () => {
        if (!android) unset("ANDROID_PACKAGE");
        const target = {
          namespace: "android_app",
          package_name: android.packageName,
          sha256_cert_fingerprints: android.fingerprints,
        };
        return Response.json([
          { relation: ["delegate_permission/common.handle_all_urls"], target },
        ]);
      });
    },
  };
}
