import { useServerNow } from "@football/client/server-clock";
import type { Match } from "@football/domain/api/matches";
import { HOUR, MINUTE } from "@football/domain/time";
import { EmptyState } from "@football/ui/empty-state";
import { Notice } from "@football/ui/notice";
import Clock from "lucide-react-native/icons/clock";
import Shirt from "lucide-react-native/icons/shirt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../i18n/use-format";
import { useNames } from "../../i18n/use-names";
import type { Side } from "./sides";

/** Clubs name their teams about this long before kickoff. */
const USUAL_NOTICE = HOUR;

function useExpectation({ status, detail, kickoff }: Match): string {
  const { t } = useTranslation("lineups");
  const format = useFormat();
  const now = useServerNow(MINUTE);
  const expected = Date.parse(kickoff) - USUAL_NOTICE;
  if (status === "postponed" || detail === "time_to_be_confirmed") return t("waiting.undated");
  if (status !== "scheduled" || now >= Date.parse(kickoff)) return t("waiting.late");
  if (now >= expected) return t("waiting.due");
  return t("waiting.expected", { time: format.time(expected), day: format.day(expected) });
}

/** Says what is still missing, and when to expect it. Alone on the page it is an empty state. */
export function NotAnnounced(props: { match: Match; sides: Side[]; alone: boolean }): ReactNode {
  const { match, sides, alone } = props;
  const { t } = useTranslation("lineups");
  const names = useNames();
  const expectation = useExpectation(match);
  const waiting = sides.filter(({ lineup }) => !lineup);
  const [first] = waiting;
  if (!first) return null;

  const over = match.status === "finished" || match.status === "cancelled";
  const title = over ? t("unavailable.title") : t("waiting.title");
  const team = { team: names.team(first.team) };
  const oneTeam = over ? t("unavailable.team", team) : t("waiting.team", team);
  const bothTeams = over ? t("unavailable.hint") : expectation;
  const message = waiting.length === 1 ? oneTeam : bothTeams;
  if (alone) return <EmptyState icon={Shirt} title={title} hint={message} />;
  return <Notice icon={Clock} title={title} message={message} />;
}
