import type { Team } from "@football/domain/api/catalog";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";
import { renderApp } from "./support/render-app";

const sevilla = {
  id: "536",
  name: "Sevilla",
  shortName: "Sevilla",
  badgeUrl: null,
  national: false,
};
const api = { "GET /competitions/:id/teams": { items: [sevilla as Team] } };

async function press(role: string, name: string) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test("onboarding takes a language, a team and the permission, and they last", async () => {
  jest
    .mocked(getPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: true } as never);
  await renderApp("/", { api, preferences: { onboarded: false } });

  await press("radio", "Español");
  await press("button", "Continuar");
  await press("checkbox", "Sevilla");
  await press("button", "Continuar");
  await press("button", "Omitir");
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await press("button", "Permitir notificaciones");
  expect(await screen.findByRole("tab", { name: "Para ti", selected: true })).toBeOnTheScreen();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();
  await renderApp("/profile", { restart: true });
  expect(await screen.findByLabelText(/Dejar de seguir.*Sevilla/)).toBeOnTheScreen();
});

if (Platform.OS === "android") {
  test("the system's Back returns to the step before", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    await renderApp("/", { api, preferences: { onboarded: false } });
    await press("button", "Continue");
    await screen.findByText("Pick your teams");

    const [, back] = listen.mock.lastCall!;
    act(() => expect(back({} as never)).toBe(true));
    expect(await screen.findByText("Choose your language")).toBeOnTheScreen();
  });
}
