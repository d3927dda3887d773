import fc from "fast-check";
import { formatAmount, listUnits, QUANTITY_RANGE } from "@/domain/amount";
import { isInRange } from "@/domain/numbers";
import { MAX_LINE_LENGTH, MAX_SEARCHED_ITEM_COUNT } from "@/domain/typedLine/readLine";
import { createNamedFood, createSearchFixture } from "@test/helpers/createSearchFixture";
import { CHICKEN, COLA, EGG, OATS, WEIGHTLESS_BAR } from "@test/helpers/foods";

let fixture;
beforeAll(async () => {
  fixture = await createSearchFixture([
    ...[CHICKEN, COLA, EGG, OATS],
    ...["Chili", "Beans", "Chili with beans"].map((name) => createNamedFood(name)),
    createNamedFood("Toast", { portions: [{ label: "1 slice", baseAmount: 22 }] }),
    createNamedFood("Ham, Egg & Cheese Muffin", { brand: "Acme" }),
    createNamedFood("Eggs and Toast", { brand: "Acme" }),
    createNamedFood("100 Grand Bar", {
      brand: "Acme",
      portions: [{ label: "1 bar", baseAmount: 42 }],
    }),
  ]);
  await fixture.saveCustomFood(WEIGHTLESS_BAR.name, WEIGHTLESS_BAR);
});

const listItems = (line) =>
  line.kind === "meal" ? line.items : line.kind === "search" ? [line] : [];

async function describeItems(text) {
  return listItems(await fixture.interpretLine(text)).map(({ matches: [match] }) =>
    match ? `${formatAmount(match.amount)} ${match.food.name}` : null,
  );
}

test("one food is a search for its name, with the typed amount", async () => {
  expect(await fixture.interpretLine("50g oats")).toMatchObject({
    kind: "search",
    query: "oats",
    matches: [{ food: OATS, amount: { quantity: 50 }, missingUnit: null, outOfRangeAmount: null }],
    isCatalogUnavailable: false,
  });
});

test.each([
  ["2 eggs, 1 toast and 250 ml cola", ["2 large Egg", "1 slice Toast", "250 ml Cola"]],
  ["2 eggs\n1 toast", ["2 large Egg", "1 slice Toast"]],
  ["eggs and toast", ["1 large Egg", "1 slice Toast"]],
  ["chili with beans and a cola", ["100 g Chili with beans", "1 can Cola"]],
  ["chicken breast, cooked", ["1 breast Chicken breast, cooked"]],
  ["acme ham, egg and cheese muffin", ["100 g Ham, Egg & Cheese Muffin"]],
  ["3 toast slices", ["3 slices Toast"]],
  ["100 grand", ["1 bar 100 Grand Bar"]],
])("%j has the items %j", async (text, expectedItems) => {
  expect(await describeItems(text)).toEqual(expectedItems);
});

test("an unmatched item is kept with its text", async () => {
  const { items } = await fixture.interpretLine("2 eggs and 1 cup zzqx");
  expect(items[1]).toEqual({ text: "1 cup zzqx", query: "zzqx", matches: [], quickAdd: null });
});

test("calories alone are a quick add", async () => {
  const line = await fixture.interpretLine("450 cal, 30g protein");
  expect(line).toMatchObject({
    kind: "quickAdd",
    nutrients: { kcal: 450, protein: 30, fat: null },
  });
});

test("a meal may contain a quick add", async () => {
  const { items } = await fixture.interpretLine("2 eggs and 300 kcal");
  expect(items[1].quickAdd.nutrients.kcal).toBe(300);
});

test("items past the limit are listed as unmatched", async () => {
  const items = await describeItems("1 egg, ".repeat(MAX_SEARCHED_ITEM_COUNT + 1));
  expect(items.slice(-2)).toEqual(["1 large Egg", null]);
});

test("a line past the length limit matches nothing", async () => {
  expect(await describeItems("egg,".repeat(MAX_LINE_LENGTH))).toEqual([null]);
});

// prettier-ignore
const WORDS = [
  "eggs", "oats", "cola", "toast", "homemade bar", "g", "kg", "oz", "cup", "tsp", "l", "slices",
  "large", "of", "a", "half", "two", "dozen", "hundred", "and", "with", ",", "x", "%", "(", ")",
  "½", "1/0", "1/99", "0", "-1", "1,5", "1.2.3", "kcal", "protein", '"', "*", "9".repeat(320),
];
const wordArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...WORDS) },
  {
    weight: 1,
    arbitrary: fc.double({ min: 0, max: 20000, noNaN: true }).map((value) => value.toFixed(2)),
  },
  { weight: 1, arbitrary: fc.nat(9000).map(String) },
);
const lineArbitrary = fc.array(wordArbitrary, { maxLength: 8 }).map((words) => words.join(" "));

test("any text is interpreted, and no catalog query fails", async () => {
  const textArbitrary = fc.oneof(lineArbitrary, fc.string({ unit: "binary" }), fc.string());
  const property = fc.asyncProperty(textArbitrary, async (text) => {
    expect((await fixture.interpretLine(text)).isCatalogUnavailable).not.toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 600 });
});

test("every amount is in range and in a unit of its food", async () => {
  const nameArbitrary = fc.constantFrom("eggs", "oats", "cola", "toast", "homemade bar");
  const amountArbitrary = fc.array(wordArbitrary, { maxLength: 3 });
  const property = fc.asyncProperty(
    amountArbitrary,
    nameArbitrary,
    fc.boolean(),
    async (words, name, isNameFirst) => {
      const text = (isNameFirst ? [name, ...words] : [...words, name]).join(" ");
      const matches = listItems(await fixture.interpretLine(text)).flatMap((item) => item.matches);
      for (const { food, amount } of matches) {
        expect(isInRange(amount.quantity, QUANTITY_RANGE)).toBe(true);
        expect(listUnits(food)).toContainEqual(amount.unit);
      }
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 800 });
});
