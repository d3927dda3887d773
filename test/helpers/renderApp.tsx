import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/App";
import { createProfileRepo } from "@/db/repositories/profileRepo";
import { openStore } from "@/db/store";
import { DEFAULT_GOALS } from "@/domain/goals";
import { createFakeServices } from "../fakes/createFakeServices";

const EMPTY_PROFILE = {
  goalType: "maintain",
  sex: null,
  age: null,
  heightCm: null,
  activity: null,
  targetWeightKg: null,
};

/** Advances the fake timers, for example past a double tap or a toast. The app's clock stays. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending queries, mutations and their renders finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) {
    await advanceTime(1);
  }
}

export async function launchApp(services) {
  render(<App services={services} />);
  await flushUpdates();
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

/**
 * Renders the whole app on fake device services and real SQLite. Onboarding is already done
 * unless `isFirstLaunch` is set. `seed(store, services)` runs before the launch. The other
 * options go to `createFakeServices`. The returned `store` reads the same database as the app.
 */
export async function renderApp({ isFirstLaunch = false, profile, goals, seed, ...options } = {}) {
  const services = createFakeServices(options);
  const store = await openStore(services);
  if (!isFirstLaunch) {
    await createProfileRepo(store).completeOnboarding({
      profile: { ...EMPTY_PROFILE, ...profile },
      goals: { ...DEFAULT_GOALS, ...goals },
      weightKg: null,
    });
  }
  await seed?.(store, services);
  await launchApp(services);
  return { services, store };
}

export async function press(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export async function typeInto(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Sets the clock and brings the app to the foreground. */
export async function resumeAt(services, time) {
  services.clock.setNow(time);
  act(() => services.emitResume());
  await flushUpdates();
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await typeInto(label, text);
}
