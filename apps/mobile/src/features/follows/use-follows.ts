import type { Player, TeamSummary } from "@football/domain/api/catalog";
import type { FollowTarget } from "@football/domain/api/follows";
import { MAX_FOLLOWS } from "@football/domain/limits";
import { showToast } from "@football/ui/toast";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import {
  type Followed,
  followed,
  sameTarget,
  selectFollowedIds,
  unfollowed,
} from "../../store/follows";
import { useAppSelector, useAppStore } from "../../store/hooks";

export function teamTarget({ id, name, badgeUrl, national }: TeamSummary): Followed {
  return { targetType: "team", targetId: id, name, imageUrl: badgeUrl, national };
}

export function playerTarget(player: Pick<Player, "id" | "name" | "photoUrl">): Followed {
  const { id, name, photoUrl } = player;
  return { targetType: "player", targetId: id, name, imageUrl: photoUrl, national: false };
}

/** Followed teams and players, oldest first. */
export function useFollows(): Followed[] {
  return useAppSelector((state) => state.follows.items);
}

export function useFollowedIds(type: FollowTarget["targetType"]): string[] {
  return useAppSelector((state) => selectFollowedIds(state.follows, type), shallowEqual);
}

export function useFollowToggle(target: Followed): { following: boolean; toggle: () => void } {
  const { t } = useTranslation();
  const store = useAppStore();
  const following = useAppSelector((state) =>
    state.follows.items.some((item) => sameTarget(item, target)),
  );

  function toggle(): void {
    if (following) store.dispatch(unfollowed(target));
    else if (store.getState().follows.items.length < MAX_FOLLOWS) store.dispatch(followed(target));
    else showToast(t("follow.limit", { limit: MAX_FOLLOWS }), { tone: "warning" });
  }

  return { following, toggle };
}
