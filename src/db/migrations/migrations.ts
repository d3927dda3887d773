import { INITIAL_SCHEMA } from "./001_initialSchema";

/** The script at index n takes `user_version` from n to n + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
