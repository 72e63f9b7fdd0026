import type { Currency, MoveKind } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";

declare module "../../platform/database/schema" {
  interface Tables {
    /** A new revision tells every server to work out this subject's rumors again. */
    rumorSubjects: { subject: string; revision: string };
    /** Each holds what a timeline shows, since a rumor outlives its articles. */
    rumorReports: {
      articleId: string;
      publisher: string;
      publishedAt: number;
      sourceName: string;
      language: Language;
      title: string;
      /** The opening sentences, kept so that a later reader can read the report again. */
      lead: string;
      url: string;
      readerVersion: number;
    };
    /** Each move that a report tells of. */
    rumorClaims: {
      articleId: string;
      position: number;
      subject: string;
      /** A `ClearMove` as JSON. */
      move: string;
    };
    transfers: {
      playerId: string;
      date: number;
      toName: string;
      toTeamId: string | null;
      fromName: string | null;
      fromTeamId: string | null;
      kind: MoveKind | null;
      /** For a player outside the catalogue. */
      playerName: string | null;
      feeAmount: number | null;
      feeCurrency: Currency | null;
    };
    /** Every milestone that has been announced, so that none is announced twice. */
    transferAlerts: {
      key: string;
      /** A `TransferAlert` as JSON. */
      alert: string;
      detectedAt: number;
    };
    /** One row: what happened before this time is history, and sets off no alert. */
    transferWatch: { id: number; since: number };
    /** What the rumors that have been pruned added to each publisher's track record. */
    prunedTrackRecords: { publisher: string; cameTrue: number; settled: number };
  }
}
