import type { Language } from "@football/domain/languages";

declare module "../../platform/database/schema" {
  interface Tables {
    users: {
      id: string;
      email: string;
      displayName: string;
      /** The display name without case and accents, which must be unique. */
      foldedName: string;
      language: Language;
      createdAt: number;
    };
    sessions: { tokenHash: string; userId: string; expiresAt: number };
    /** Mailed links and codes that nobody has used yet. */
    signIns: {
      tokenHash: string;
      email: string;
      codeHash: string;
      codeTries: number;
      language: Language;
      expiresAt: number;
    };
  }
}
