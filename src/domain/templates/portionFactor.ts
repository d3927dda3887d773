import type { EntryDraft } from "../entry";

/** How much of a template or saved meal is logged: 1 is the whole of it. */
export const PORTION_FACTOR = { min: 0.5, max: 3, step: 0.25 };

export function scaleDraft(draft: EntryDraft, factor: number): EntryDraft {
  return { ...draft, amount: { ...draft.amount, quantity: draft.amount.quantity * factor } };
}
