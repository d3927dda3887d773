import { normalizeText } from "@/domain/search/normalizeText";

const IGNORED_WORDS = new Set(["and", "n", "with", "the", "flavor", "flavored"]);

/** The words that distinguish a name, with plural endings removed. They are keys, not English. */
export function listKeyWords(text: string): string[] {
  // A negation joins its word, so that `no peel, fat added` differs from `peel, no fat added`.
  return normalizeText(text)
    .replace(/\b(no|not|without) /g, "no")
    .split(" ")
    .filter((word) => word !== "" && !IGNORED_WORDS.has(word))
    .map((word) => word.replace(/(?<=...)(ies|ie|y|es|e|s)$/, ""));
}

/** Equal for spellings of one brand: `Hy-Vee` and `HYVEE`, `Welch's` and `Welchs`. */
export function getBrandKey(brand: string | null): string {
  return normalizeText(brand ?? "").replace(/^the | and | /g, "");
}

/** Equal for foods of one brand whose names differ only in word order, case or plural endings. */
export function getNameKey({ name, brand }: { name: string; brand: string | null }): string {
  return `${getBrandKey(brand)}|${[...new Set(listKeyWords(name))].sort().join(" ")}`;
}

export function hasSameWordOrder(firstName: string, secondName: string): boolean {
  return listKeyWords(firstName).join() === listKeyWords(secondName).join();
}
