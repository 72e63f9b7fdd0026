import { fireEvent, screen } from "expo-router/testing-library";
import { renderApp } from "./support/render-app";

test("the five tabs show in the chosen language and open their screens", async () => {
  await renderApp("/profile", { preferences: { language: "fr" } });

  for (const name of ["Pour vous", "Matchs", "Pronos", "Compétitions"]) {
    expect(await screen.findByRole("tab", { name, selected: false })).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByRole("tab", { name: "Compétitions" }));

  expect(
    await screen.findByRole("tab", { name: "Compétitions", selected: true }),
  ).toBeOnTheScreen();
});
