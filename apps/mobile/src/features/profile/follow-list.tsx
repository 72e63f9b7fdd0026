import { Avatar, TeamBadge } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { IconButton } from "@football/ui/icon-button";
import { ListRow } from "@football/ui/list-row";
import { SectionTitle } from "@football/ui/section-title";
import { SwipeRow } from "@football/ui/swipe-row";
import { Text } from "@football/ui/text";
import { showToast } from "@football/ui/toast";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import { openSearch, openSubject } from "../../navigation/links";
import { type Followed, followed, unfollowed } from "../../store/follows";
import { useAppDispatch } from "../../store/hooks";
import { useFollows } from "../follows/use-follows";

/** A long list starts folded, so that the settings below stay within reach. */
const SHOWN_AT_FIRST = 6;

function FollowRow({ target, divided }: { target: Followed; divided: boolean }): ReactNode {
  const { t } = useTranslation("profile");
  const dispatch = useAppDispatch();
  const name = useNames().team(target);
  const Picture = target.targetType === "team" ? TeamBadge : Avatar;

  function remove(): void {
    dispatch(unfollowed(target));
    showToast(t("follows.removed", { name }), {
      tone: "info",
      detail: t("follows.undo"),
      onPress: () => dispatch(followed(target)),
    });
  }

  return (
    <SwipeRow label={t("follows.remove")} onSwipe={remove}>
      <ListRow
        title={name}
        subtitle={t(`follows.${target.targetType}`)}
        divided={divided}
        leading={<Picture name={name} imageUrl={target.imageUrl} size={34} />}
        action={
          <IconButton
            icon={X}
            color="muted"
            label={t("follows.removeName", { name })}
            onPress={remove}
          />
        }
        onPress={() => openSubject(target.targetType, target.targetId)}
      />
    </SwipeRow>
  );
}

export function FollowList(): ReactNode {
  const { t } = useTranslation("profile");
  const follows = useFollows();
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? follows : follows.slice(0, SHOWN_AT_FIRST);
  const add = (
    <Button
      label={t("follows.add")}
      variant="ghost"
      icon={Plus}
      paddingRight={0}
      onPress={openSearch}
    />
  );
  return (
    <>
      <SectionTitle title={t("follows.title")} action={add} paddingTop={0} marginBottom={-10} />
      <Card flush>
        {shown.map((target, index) => (
          <FollowRow
            key={`${target.targetType}/${target.targetId}`}
            target={target}
            divided={index > 0}
          />
        ))}
        {shown.length < follows.length && (
          <Button
            label={t("follows.showAll", { total: follows.length })}
            variant="ghost"
            onPress={() => setUnfolded(true)}
          />
        )}
        {follows.length === 0 && (
          <Text variant="small" muted padding="$lg">
            {t("follows.empty")}
          </Text>
        )}
      </Card>
    </>
  );
}
