import { Card } from "@football/ui/card";
import { Column } from "@football/ui/stack";
import { memo, type ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { MoveStrip } from "../rumors/move-strip";
import { Headline } from "./headline";
import { LeadHeadline } from "./lead-headline";
import { Reason } from "./reason";
import { ScoreLine } from "./score-line";
import { StoryFold, type StoryFoldProps } from "./story-fold";
import { TagRow } from "./tag-row";
import { useTags } from "./use-tags";

interface StoryCardProps extends StoryFoldProps {
  lead: boolean;
  /** Draws the transfer that the article reports, if any. */
  showsMove: boolean;
}

function StoryCardContent({ lead, showsMove, ...fold }: StoryCardProps): ReactNode {
  const { head } = fold.story;
  const tags = useTags(head);
  const move = showsMove ? head.move : null;
  const reason = <Reason article={head} tags={tags} onNavy={lead} />;
  const hasFooter = move !== null || tags.length > 0;
  return (
    <Card
      flush
      // Clipping is dear, and only the lead's picture and an open fold reach the corners.
      overflow={lead || fold.open ? "hidden" : "visible"}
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
      {lead && head.matchId && <ScoreLine matchId={head.matchId} />}
      {move && (
        <Column padding="$md" paddingTop="$sm" paddingBottom={tags.length > 0 ? 0 : "$md"}>
          <MoveStrip move={move} />
        </Column>
      )}
      {tags.length > 0 && <TagRow tags={tags} spaced={lead && !move} />}
      <StoryFold {...fold} />
    </Card>
  );
}

/** Each new page folds all articles again, which must not redraw the cards on screen. */
export const StoryCard = memo(
  StoryCardContent,
  ({ story: before, ...rest }, { story: after, ...next }) =>
    before.head === after.head &&
    shallowEqual(before.beneath, after.beneath) &&
    shallowEqual(before.folded, after.folded) &&
    shallowEqual(rest, next),
);
