import { Button } from "@football/ui/button";
import { IconButton } from "@football/ui/icon-button";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNames } from "../../i18n/use-names";
import type { Followed } from "../../store/follows";
import { useFollowToggle } from "./use-follows";

interface FollowButtonProps {
  /** From `teamTarget` or `playerTarget`. */
  target: Followed;
  /** A star, for list rows. */
  compact?: boolean;
  onNavy?: boolean;
}

export function FollowButton({ target, compact, onNavy }: FollowButtonProps): ReactNode {
  const { t } = useTranslation();
  const name = useNames().team(target);
  const { following, toggle } = useFollowToggle(target);
  const label = t(following ? "follow.followingName" : "follow.followName", { name });

  if (compact) {
    const color = following ? "action" : "muted";
    return (
      <IconButton icon={Star} label={label} filled={following} color={color} onPress={toggle} />
    );
  }
  const [quiet, loud] = onNavy
    ? (["outlineOnNavy", "onNavy"] as const)
    : (["outline", "primary"] as const);
  return (
    <Button
      label={t(following ? "follow.following" : "follow.follow")}
      aria-label={label}
      icon={following ? Check : Plus}
      variant={following ? quiet : loud}
      onPress={toggle}
    />
  );
}
