import type { MoveKind } from "@football/domain/api/rumors";
import type { Language } from "@football/domain/languages";

declare module "../../platform/database/schema" {
  interface Tables {
    /** A new revision tells every server to work out this subject's rumors again. */
    rumorSubjects: { subject: string; revision: string };
    /** Each holds what a timeline shows, since a rumor outlives its articles. */
    rumorReports: {
      articleId: string;
      subject: string;
      /** A `ClearMove` as JSON. */
      move: string;
      publisher: string;
      publishedAt: number;
      sourceName: string;
      language: Language;
      title: string;
      url: string;
    };
    transfers: {
      playerId: string;
      date: number;
      toName: string;
      toTeamId: string | null;
      fromName: string | null;
      fromTeamId: string | null;
      kind: MoveKind | null;
    };
    /** What the rumors that have been pruned added to each publisher's track record. */
    prunedTrackRecords: { publisher: string; cameTrue: number; settled: number };
  }
}
