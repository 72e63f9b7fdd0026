import type { Prediction } from "@football/domain/api/predictions";
import { Button } from "@football/ui/button";
import { Icon } from "@football/ui/icon";
import { Row } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { draftCleared } from "../../../store/drafts";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { pickKept } from "../../../store/kept-picks";
import { pickText } from "../../picks/pick-text";

/** Keep leaves the saved pick as it is, drops any unsent edit and stops asking. */
export function KeepOrChange(props: { pick: Prediction; onChange?: () => void }): ReactNode {
  const { pick, onChange } = props;
  const { t } = useTranslation("lineups");
  const dispatch = useAppDispatch();
  const kept = useAppSelector(({ keptPicks }) => keptPicks.matchIds.includes(pick.matchId));
  const score = pickText(pick);
  const keep = (): void => {
    dispatch(draftCleared(pick.matchId));
    dispatch(pickKept(pick.matchId));
  };
  return (
    <Row gap="$sm" paddingTop="$xs">
      {kept ? (
        <Row flex={1} gap="$xs">
          <Icon icon={Check} size={16} color="success" />
          <Text role="status" variant="small" weight="semibold" color="$success" flex={1}>
            {t("pick.kept", { score })}
          </Text>
        </Row>
      ) : (
        <Button flex={1} label={t("pick.keepScore", { score })} onPress={keep} />
      )}
      {onChange && (
        <Button
          flex={kept ? undefined : 1}
          variant="outline"
          label={t("pick.change")}
          onPress={onChange}
        />
      )}
    </Row>
  );
}
