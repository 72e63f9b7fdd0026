import type { Rumor } from "@football/domain/api/rumors";
import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { Pressable } from "@football/ui/pressable";
import { spokenAs } from "@football/ui/spoken";
import { Column, Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { openRumor } from "../../navigation/links";
import { StageBadge } from "./stage-badge";
import { joinFacts, useMoveWords } from "./use-move-words";

const FIRST_SHOWN = 4;

/** What the rows tell apart, since the screen around them already says the rest. */
type View = "suitors" | "ins" | "outs";

function RumorRow({
  rumor,
  view,
  divided,
}: {
  rumor: Rumor;
  view: View;
  divided: boolean;
}): ReactNode {
  const { t } = useTranslation("rumors");
  const words = useMoveWords();
  const { player, from, to } = rumor;
  const lead = view === "suitors" ? to : player;
  const Picture = view === "suitors" ? TeamBadge : Avatar;
  const context = {
    suitors: t("publishers", { count: rumor.sourceCount }),
    ins: from ? t("row.from", { club: from.name }) : undefined,
    outs: t("row.to", { club: to.name }),
  }[view];
  const terms = joinFacts(words.kind(rumor.kind), words.fees(rumor.fees));
  const details = joinFacts(context, terms);
  return (
    <Pressable
      testID={`rumor-row-${rumor.id}`}
      {...spokenAs(joinFacts(words.sentence(rumor), terms))}
      flexDirection="row"
      alignItems="center"
      gap="$md"
      padding="$md"
      borderTopWidth={divided ? 1 : 0}
      borderColor="$divider"
      onPress={() => openRumor(rumor.id)}
    >
      <Picture name={lead.name} imageUrl={lead.imageUrl} size={36} />
      <Column flex={1} gap="$xxs">
        <Row columnGap="$sm" rowGap="$xxs" flexWrap="wrap" justifyContent="space-between">
          <Text variant="label">{lead.name}</Text>
          <StageBadge move={rumor} />
        </Row>
        {details ? (
          <Text variant="caption" muted>
            {details}
          </Text>
        ) : null}
      </Column>
    </Pressable>
  );
}

export function RumorRows({ rumors, view }: { rumors: Rumor[]; view: View }): ReactNode {
  const { t } = useTranslation("rumors");
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? rumors : rumors.slice(0, FIRST_SHOWN);
  return (
    <Card flush>
      {shown.map((rumor, index) => (
        <RumorRow key={rumor.id} rumor={rumor} view={view} divided={index > 0} />
      ))}
      {shown.length < rumors.length && (
        <Button
          variant="ghost"
          label={t("showAll", { total: rumors.length })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}
