import { press, typeInto } from "./renderApp";

/** Fills the body fields with a moderately active man of 30 years, 180 cm and 80 kg. */
export async function enterBody() {
  await press("Male", "radio");
  await typeInto("Age", "30");
  await typeInto("Height", "180");
  await typeInto("Weight", "80");
  await press("Moderate", "radio");
}
