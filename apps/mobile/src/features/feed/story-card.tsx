import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { memo, type ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { MoveStrip } from "../rumors/move-strip";
import { Headline } from "./headline";
import { LeadHeadline } from "./lead-headline";
import { Reason } from "./reason";
import type { Story } from "./stories";
import { TagRow } from "./tag-row";
import { useTags } from "./use-tags";

interface StoryCardProps extends Story {
  lead: boolean;
  /** Draws the transfer that the article reports, if any. */
  showsMove: boolean;
}

function StoryCardContent({ head, others, lead, showsMove }: StoryCardProps): ReactNode {
  const tags = useTags(head);
  const move = showsMove ? head.move : null;
  const reason = <Reason article={head} tags={tags} onNavy={lead} />;
  const hasFooter = move !== null || tags.length > 0;
  return (
    <Card
      flush
      // Clipping is dear, and only the lead's picture reaches the corners.
      overflow={lead ? "hidden" : "visible"}
      role="article"
      marginHorizontal="$lg"
      marginBottom="$md"
      borderRadius={lead ? "$feature" : "$tile"}
    >
      {lead ? (
        <LeadHeadline article={head} kicker={reason} />
      ) : (
        <Headline article={head} kicker={reason} continued={hasFooter} />
      )}
      {move && (
        <Column padding="$md" paddingTop="$sm" paddingBottom={tags.length > 0 ? 0 : "$md"}>
          <MoveStrip move={move} />
        </Column>
      )}
      {tags.length > 0 && <TagRow tags={tags} spaced={lead && !move} />}
      {others.map((article, slot) => (
        <Headline key={slot} article={article} brief divided />
      ))}
    </Card>
  );
}

/** Each new page groups all articles again, which must not redraw the cards on screen. */
export const StoryCard = memo(
  StoryCardContent,
  ({ others: before, ...rest }, { others: after, ...next }) =>
    shallowEqual(before, after) && shallowEqual(rest, next),
);
