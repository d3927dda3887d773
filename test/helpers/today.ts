import { OATS } from "./foods";
import { logFood } from "./logFood";
import { renderApp } from "./renderApp";

export const YESTERDAY = "2027-01-07";

export function renderWithOats(options) {
  return renderApp({ seed: (store) => logFood(store, OATS, { grams: 50, ...options }) });
}
