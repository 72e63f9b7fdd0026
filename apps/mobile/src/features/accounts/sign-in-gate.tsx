import { EmptyState } from "@football/ui/empty-state";
import { router, useUnstableGlobalHref } from "expo-router";
import Trophy from "lucide-react-native/icons/trophy";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../store/hooks";
import { signInOpened } from "../../store/session";
import { useProfile } from "./use-profile";

/** Opens sign-in, which comes back to the current screen. */
export function useOpenSignIn(): () => void {
  const dispatch = useAppDispatch();
  const here = useUnstableGlobalHref();
  return () => {
    dispatch(signInOpened(here));
    router.push("/sign-in");
  };
}

interface SignInPromptProps {
  /** What signing in gives here. By default, the prediction game. */
  hint?: string;
}

function SignInPrompt({ hint }: SignInPromptProps): ReactNode {
  const { t } = useTranslation("accounts");
  const openSignIn = useOpenSignIn();
  return (
    <EmptyState
      icon={Trophy}
      title={t("prompt.title")}
      hint={hint ?? t("prompt.hint")}
      action={{ label: t("signIn"), onPress: openSignIn }}
    />
  );
}

/** Its children for a signed-in user, the prompt for a guest. */
export function SignInGate({
  hint,
  children,
}: SignInPromptProps & { children: ReactNode }): ReactNode {
  const profile = useProfile();
  // What one user typed or opened here goes with him.
  return profile ? <Fragment key={profile.id}>{children}</Fragment> : <SignInPrompt hint={hint} />;
}
