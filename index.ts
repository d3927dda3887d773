// The phone entry.
export {};
