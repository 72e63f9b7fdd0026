import type { UserProfile } from "@football/domain/api/accounts";
import { Avatar } from "@football/ui/avatar";
import { Button } from "@football/ui/button";
import { Card } from "@football/ui/card";
import { IconButton } from "@football/ui/icon-button";
import { Sheet } from "@football/ui/sheet";
import { Column } from "@football/ui/stack";
import { Text } from "@football/ui/text";
import { showToast } from "@football/ui/toast";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { NameForm } from "../accounts/name-form";
import { useOpenSignIn } from "../accounts/sign-in-gate";

export function GuestCard(): ReactNode {
  const { t } = useTranslation(["profile", "accounts"]);
  const openSignIn = useOpenSignIn();
  return (
    <Card navy gap="$sm">
      <Text variant="title" color="$onNavy">
        {t("guest.title")}
      </Text>
      <Text variant="small" color="$onNavyMuted">
        {t("guest.text")}
      </Text>
      <Button label={t("accounts:signIn")} variant="onNavy" marginTop="$sm" onPress={openSignIn} />
    </Card>
  );
}

export function IdentityCard({ profile }: { profile: UserProfile }): ReactNode {
  const { t } = useTranslation(["profile", "common"]);
  const [editing, setEditing] = useState(false);
  const [typedName, setTypedName] = useState<string>();

  function saved(): void {
    setEditing(false);
    setTypedName(undefined);
    showToast(t("nameSaved"));
  }

  return (
    <>
      <Card navy flexDirection="row" alignItems="center" gap="$md" paddingRight="$sm">
        <Avatar name={profile.displayName} size={56} />
        <Column flex={1}>
          <Text variant="title" color="$onNavy">
            {profile.displayName}
          </Text>
          <Text variant="caption" color="$onNavyMuted" numberOfLines={1}>
            {profile.email}
          </Text>
        </Column>
        <IconButton
          icon={Pencil}
          label={t("changeName")}
          color="onNavy"
          onPress={() => setEditing(true)}
        />
      </Card>
      <Sheet
        open={editing}
        title={t("changeName")}
        closeLabel={t("common:close")}
        onClose={() => setEditing(false)}
      >
        <NameForm name={typedName ?? profile.displayName} onChange={setTypedName} onSaved={saved} />
      </Sheet>
    </>
  );
}
