/** Caches a function of one string. Brands, categories and serving texts repeat across products. */
export function memoize<Result>(calculate: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, calculate(text));
    return results.get(text) as Result;
  };
}
