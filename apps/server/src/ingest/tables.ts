export {};

declare module "../platform/database/schema" {
  interface Tables {
    /** When to ask the provider again about a subject, such as one team's squad. */
    refreshes: { kind: string; subject: string; dueAt: number };
  }
}
