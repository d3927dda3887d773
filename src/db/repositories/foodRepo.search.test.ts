import { GRAM } from "@/domain/amount";
import { createNamedFood, createSearchFixture } from "@test/helpers/createSearchFixture";
import { EGG, OATS } from "@test/helpers/foods";

const EGGPLANT = createNamedFood("Eggplant");
const EGG_SALAD = createNamedFood("Egg salad");
const FOODS = [
  EGG,
  EGGPLANT,
  EGG_SALAD,
  { ...OATS, aliases: ["porridge oats"] },
  createNamedFood("Blueberries"),
  createNamedFood("Jalapeño"),
  createNamedFood("Macaroni and cheese"),
  createNamedFood("Milk, whole", { popularity: 1 }),
  createNamedFood("Milk, 2%"),
  createNamedFood("Whole milk", { tier: "generic" }),
  createNamedFood("Milk, goat", { tier: "generic" }),
  createNamedFood("Milk, human", { tier: "obscure" }),
  createNamedFood("Farm Milk", { brand: "Dairyland" }),
  createNamedFood("Peanut Butter Cups", { brand: "Reese's" }),
  createNamedFood("Cereal, like Reeses", { tier: "generic" }),
  ...Array.from({ length: 70 }, (_, index) =>
    createNamedFood(`Bar ${index}`, { brand: "Reese's" }),
  ),
  createNamedFood("Hidden Duplicate", { brand: "Dairyland", isBarcodeOnly: true }),
];

describe("matching", () => {
  let fixture;
  beforeAll(async () => (fixture = await createSearchFixture(FOODS)));

  test.each([
    ["an unfinished word", "blueb", "Blueberries"],
    ["a singular", "blueberry", "Blueberries"],
    ["a plural", "eggs", "Egg"],
    ["any word order", "salad egg", "Egg salad"],
    ["any case, without accents", "JALAPENO", "Jalapeño"],
    ["an alias", "porridge", OATS.name],
    ["a British name", "aubergine", "Eggplant"],
    ["a typo", "bluebrries", "Blueberries"],
    ["a split compound", "egg plant", "Eggplant"],
    ["a descriptor that the name lacks", "organic blueberries", "Blueberries"],
    ["a curly apostrophe", "reese’s cups", "Peanut Butter Cups"],
    ["a percent sign", "2% milk", "Milk, 2%"],
    ["an ampersand", "mac & cheese", "Macaroni and cheese"],
    ["quotes and an asterisk", '"egg*', "Egg"],
  ])("accepts %s", async (_, query, expectedName) => {
    expect((await fixture.searchNames(query))[0]).toBe(expectedName);
  });

  test.each(["", " ", '"', "NEAR(egg", "name:egg", "constructor", "egg ".repeat(2500), "hidden"])(
    "finds nothing for text %#",
    async (query) => expect(await fixture.searchNames(query)).toEqual([]),
  );

  test("lists staples, generic foods, products and obscure foods, without duplicates", async () => {
    expect(await fixture.searchNames("milk")).toEqual([
      "Milk, whole",
      "Milk, 2%",
      "Milk, goat",
      "Farm Milk",
      "Milk, human",
    ]);
  });

  test("puts a named brand before generic foods", async () => {
    const [{ food }] = await fixture.searchFoods("reeses");
    expect(food.brand).toBe("Reese's");
  });

  test("returns at most 50 foods", async () => {
    expect(await fixture.searchFoods("bar")).toHaveLength(50);
  });
});

describe("the user's foods", () => {
  let fixture;
  beforeEach(async () => (fixture = await createSearchFixture(FOODS)));

  test("a custom food ranks first", async () => {
    await fixture.saveCustomFood("Grandma's egg pie");
    expect((await fixture.searchNames("egg")).slice(0, 2)).toEqual(["Grandma's egg pie", "Egg"]);
  });

  test("a recent food ranks first, once", async () => {
    await fixture.logFood(EGG_SALAD);
    expect(await fixture.searchNames("egg")).toEqual(["Egg salad", "Egg", "Eggplant"]);
  });

  test("a recent food that matches part of a word follows the food that the query names", async () => {
    await fixture.logFood(EGGPLANT);
    expect(await fixture.searchNames("egg")).toEqual(["Egg", "Eggplant", "Egg salad"]);
  });

  test("many recent foods do not push out the food that the query names", async () => {
    for (let index = 0; index < 60; index++)
      await fixture.logFood(createNamedFood(`Egg pie ${index}`));
    expect((await fixture.searchNames("egg")).indexOf("Egg")).toBe(5);
  });

  test("a line with an amount picks the named food over a recent dish", async () => {
    await fixture.logFood(EGG_SALAD);
    expect((await fixture.interpretLine("2 eggs")).matches[0].food.name).toBe("Egg");
  });

  test("a result has the amount last logged", async () => {
    await fixture.logFood(OATS, { quantity: 55, unit: GRAM });
    expect((await fixture.searchFoods("porridge"))[0].amount).toEqual({ quantity: 55, unit: GRAM });
  });

  test("an edited copy replaces its original, under either name", async () => {
    await fixture.saveCustomFood("My breakfast", { replacesFoodId: OATS.id });
    expect(await fixture.searchNames("oats")).toEqual(["My breakfast"]);
  });

  test("a deleted custom food is not found", async () => {
    await fixture.saveCustomFood("Zesty dip", { deletedAt: "2027-01-01T00:00:00.000Z" });
    expect(await fixture.searchNames("zesty")).toEqual([]);
  });

  test("a failing catalog leaves the recent foods, and is reported", async () => {
    await fixture.logFood(EGG_SALAD);
    await fixture.closeCatalog();
    expect(await fixture.interpretLine("egg")).toMatchObject({
      matches: [{ food: { name: "Egg salad" } }],
      isCatalogUnavailable: true,
    });
  });
});

test.each([
  ["an alias", "egg", createNamedFood("Fried rice", { aliases: ["egg fried rice"] })],
  ["a qualifier", "water", createNamedFood("Tuna, canned in water")],
  ["a second ingredient", "cheese", createNamedFood("Macaroni and cheese")],
])(
  "a recent food that matches by %s follows the food that the query names",
  async (_, query, food) => {
    const fixture = await createSearchFixture([createNamedFood(query), food]);
    await fixture.logFood(food);
    expect(await fixture.searchNames(query)).toEqual([query, food.name]);
  },
);

test("a popular product precedes a generic food that has its name as an alias", async () => {
  const fixture = await createSearchFixture([
    createNamedFood("Popcorn chips", { tier: "generic", aliases: ["Special K"] }),
    createNamedFood("Special K Red Berries Cereal", { tier: "popular", brand: "Kellogg's" }),
  ]);
  expect((await fixture.searchNames("special k"))[0]).toBe("Special K Red Berries Cereal");
});

test("custom foods are found with no catalog", async () => {
  const fixture = await createSearchFixture(null);
  await fixture.saveCustomFood("Berry mix");
  expect(await fixture.searchNames("berries")).toEqual(["Berry mix"]);
});

test("a frequent prefix finds every word that it starts", async () => {
  const products = ["Chickpea Puffs", "Chicken Puffs"].map((name) =>
    createNamedFood(name, { brand: "Acme" }),
  );
  const fixture = await createSearchFixture([
    createNamedFood("Chicken"),
    createNamedFood("Chickpea"),
    ...products,
  ]);
  expect(await fixture.searchNames("chick puffs")).toHaveLength(2);
});
