import "expo-router/entry";
// Other routes are fetched when they open. These come with the first download, since fetching
// them one after another, each behind a Suspense boundary, would hold up the first screen.
import "./app/_layout";
import "./app/(tabs)/_layout";
import "./app/(tabs)/index";
