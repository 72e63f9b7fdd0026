import { useCreateLeague, useJoinLeague } from "@football/client/leagues";
import type { League } from "@football/domain/api/leagues";
import {
  isLeagueName,
  MAX_LEAGUE_NAME_LENGTH,
  MIN_LEAGUE_NAME_LENGTH,
  readInviteCode,
  tidyLeagueName,
} from "@football/domain/league-rules";
import { Button } from "@football/ui/button";
import { Select } from "@football/ui/select";
import { Sheet } from "@football/ui/sheet";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { TextField } from "@football/ui/text-field";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCompetitionOptions } from "../predictions/use-competition-options";
import { useLeagueError } from "./league-words";

const ALL_MATCHES = "all";
const nameLimits = { min: MIN_LEAGUE_NAME_LENGTH, max: MAX_LEAGUE_NAME_LENGTH };

/** A closed form stays mounted, so what was typed is still there when it opens again. */
interface FormProps {
  open: boolean;
  onClose: () => void;
  onDone: (league: League) => void;
}

export function CreateLeagueSheet({ open, onClose, onDone }: FormProps): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const leagueError = useLeagueError();
  const competitions = useCompetitionOptions();
  const create = useCreateLeague();
  const [name, setName] = useState("");
  const [scope, setScope] = useState(ALL_MATCHES);
  const [tried, setTried] = useState(false);
  const valid = isLeagueName(tidyLeagueName(name));

  function submit(): void {
    setTried(true);
    if (!valid || create.isPending) return;
    const competitionId = scope === ALL_MATCHES ? null : scope;
    const onSuccess = (league: League): void => {
      setName("");
      setTried(false);
      onDone(league);
    };
    create.mutate({ name, competitionId }, { onSuccess });
  }

  return (
    <Sheet open={open} title={t("create.title")} closeLabel={t("common:close")} onClose={onClose}>
      <TextField
        label={t("create.name")}
        value={name}
        error={tried && !valid ? t("create.nameRule", nameLimits) : leagueError(create.error)}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      <Column gap="$xs">
        <Text variant="label">{t("create.scope")}</Text>
        <Select
          label={t("create.scope")}
          closeLabel={t("common:close")}
          options={[{ value: ALL_MATCHES, label: t("allMatches") }, ...competitions]}
          value={scope}
          onChange={setScope}
        />
        <Text variant="small" muted>
          {t("create.scopeHint")}
        </Text>
      </Column>
      <Button label={t("create.submit")} busy={create.isPending} onPress={submit} />
    </Sheet>
  );
}

export function JoinLeagueSheet({ open, onClose, onDone }: FormProps): ReactNode {
  const { t } = useTranslation(["leagues", "common"]);
  const leagueError = useLeagueError();
  const join = useJoinLeague();
  const [text, setText] = useState("");
  const [tried, setTried] = useState(false);
  const code = readInviteCode(text);

  function submit(): void {
    setTried(true);
    if (!code || join.isPending) return;
    const onSuccess = (league: League): void => {
      setText("");
      setTried(false);
      onDone(league);
    };
    join.mutate(code, { onSuccess });
  }

  return (
    <Sheet open={open} title={t("join.title")} closeLabel={t("common:close")} onClose={onClose}>
      <TextField
        label={t("inviteCode")}
        value={text}
        hint={t("join.codeHint")}
        error={tried && !code ? t("join.codeRule") : leagueError(join.error)}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(typed) => {
          setText(typed);
          setTried(false);
          join.reset();
        }}
        onSubmitEditing={submit}
      />
      <Button label={t("join.submit")} busy={join.isPending} onPress={submit} />
    </Sheet>
  );
}
