import { useSearch } from "@football/client/catalog";
import type { RouteOutput } from "@football/domain/api";
import { Column } from "@football/ui/stack";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/query-view";
import { type Candidate, FollowGrid } from "../follows/follow-grid";
import { SearchField } from "../follows/search-field";
import { StepHeading } from "./step-heading";

type CandidatesIn = (found: RouteOutput<"GET /search">) => Candidate[];

function Found({ text, candidatesIn }: { text: string; candidatesIn: CandidatesIn }): ReactNode {
  const { t } = useTranslation("onboarding");
  const empty = { icon: SearchX, title: t("notFound", { text }), hint: t("notFoundHint") };
  return (
    <QueryView query={useSearch(text)}>
      {(found) => <FollowGrid candidates={candidatesIn(found)} empty={empty} />}
    </QueryView>
  );
}

interface FollowStepProps {
  title: string;
  text: string;
  searchLabel: string;
  candidatesIn: CandidatesIn;
  /** Shown while the search field is empty. */
  suggestions: ReactNode;
}

/** A step that offers teams or players to follow, with a search for any others. */
export function FollowStep({
  title,
  text,
  searchLabel,
  candidatesIn,
  suggestions,
}: FollowStepProps): ReactNode {
  const [typed, setTyped] = useState("");
  return (
    <Column flex={1} gap="$sm">
      <Column gap="$md" paddingHorizontal="$lg">
        <StepHeading title={title} text={text} />
        <SearchField label={searchLabel} value={typed} onChange={setTyped} />
      </Column>
      {typed.trim() ? <Found text={typed.trim()} candidatesIn={candidatesIn} /> : suggestions}
    </Column>
  );
}
