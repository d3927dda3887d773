import type { Food } from "../food";
import { normalizeText } from "../search/normalizeText";
import type { ItemReading, TypedAmount } from "./parseItem";

/** These are also words of names (`double cheeseburger`), so the parser leaves them in the name. */
const NAME_SIZE = /^(?:double|mini|(?:6|12)[ -]inch|footlong)(?= )/i;
const WHOLE_ITEM = /^whole (?!grain|wheat|meal|milk|egg)\S.*[^s]$/i;
const SINGLE_ITEM: TypedAmount = { quantity: 1, unit: null, size: null, isAfterName: false };

/** `whole pizza`, but not `whole wheat pasta` or `whole almonds`. */
export const namesWholeItem = (name: string) => WHOLE_ITEM.test(name);

/** The typed amount, completed by a first word that the food's name lacks: `double espresso`. */
export function addImpliedAmount(food: Food, { name, amount }: ItemReading): TypedAmount | null {
  const prefix = namesWholeItem(name) ? "whole" : NAME_SIZE.exec(name)?.[0];
  if (!prefix || amount?.unit || amount?.size) return amount;
  const word = normalizeText(prefix);
  if (normalizeText(`${food.name} ${food.brand ?? ""}`).includes(word)) return amount;
  if (word === "whole") return amount ?? SINGLE_ITEM;

  const size = word === "footlong" ? "12 inch" : word;
  // `double cream` is another name of a food, but a length is always a size.
  const isSize = size.endsWith("inch") || food.portions.some(({ label }) => label.includes(size));
  return isSize ? { ...(amount ?? SINGLE_ITEM), size } : amount;
}
