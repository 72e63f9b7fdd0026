import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { languages } from "@football/domain/languages";
import linkedScreens from "@football/domain/linked-screens";
import { Platform } from "react-native";

const released = { EXPO_PUBLIC_SERVER_URL: "https://scores.example.com/" };

function expo(command: string, settings: Record<string, string>) {
  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
  return spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...command.split(" ")], {
    env: { ...env, ...settings, NODE_ENV: "production" },
    encoding: "utf8",
  });
}

/** What `expo prebuild` would write into the native projects. */
function introspect(settings: Record<string, string>) {
  const { _internal: found } = JSON.parse(expo("config --type introspect --json", settings).stdout);
  return found.modResults;
}

if (Platform.OS === "ios") {
  test("the app has scenes, our languages and the server's domain, and asks for no push", () => {
    const { infoPlist, entitlements } = introspect(released).ios;
    const { UISceneConfigurations: scenes } = infoPlist.UIApplicationSceneManifest;
    expect(scenes.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }),
    ]);
    expect(infoPlist.CFBundleLocalizations).toEqual(languages);
    expect(entitlements).toEqual({
      "com.apple.developer.associated-domains": ["applinks:scores.example.com"],
    });
  });

  test("a free Apple account has no entitlement to sign", () => {
    expect(introspect({ ...released, FREE_APPLE_ACCOUNT: "1" }).ios.entitlements).toEqual({});
  });
} else {
  test("the app claims the server's links to its screens", () => {
    const [activity] = introspect(released).android.manifest.manifest.application[0].activity;
    const verified = activity["intent-filter"].filter(
      ({ $ }: { $?: Record<string, string> }) => $?.["android:autoVerify"] === "true",
    );
    const claimed = ["join", "match", "team", "rumor"].map((screen) => ({
      $: {
        "android:scheme": "https",
        "android:host": "scores.example.com",
        "android:pathPrefix": `/${screen}/`,
      },
    }));
    expect(verified).toEqual([expect.objectContaining({ data: expect.arrayContaining(claimed) })]);
    expect(readdirSync("src/app")).toEqual(expect.arrayContaining(linkedScreens));
  });
}

// Xcode and Gradle run this command. One address for each, since a start of Metro takes seconds.
test("a release build without an https address fails", () => {
  const address = Platform.OS === "ios" ? "" : "http://scores.example.com";
  const { status, stderr } = expo(
    `export:embed --platform ${Platform.OS} --dev false --entry-file src/entry.ts --bundle-output dist/refused.js`,
    { EXPO_PUBLIC_SERVER_URL: address },
  );
  expect(stderr).toContain("A release build needs its server");
  expect(status).toBe(1);
});
