import { errorCode, errorStatus } from "@football/client/api-error";
import { call } from "@football/client/call";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../../components/use-error-message";
import { useLocale } from "../../i18n/use-locale";
import { useAppDispatch } from "../../store/hooks";
import { mailAwaited } from "../../store/session";

/** Asks for a sign-in mail to an address, in the language on screen. */
export function useMailRequest(): UseMutationResult<void, Error, string> {
  const language = useLocale();
  const dispatch = useAppDispatch();
  return useMutation({
    mutationFn: async (typed: string) => {
      const email = typed.trim();
      const { delayed = false } = await call("POST /auth/email-link", {
        body: { email, language },
      });
      dispatch(mailAwaited({ email, delayed, sentAt: Date.now() }));
    },
  });
}

export function useMailProblem(): (error: unknown) => string {
  const { t } = useTranslation("accounts");
  const errorMessage = useErrorMessage();
  return (error) => {
    if (errorCode(error) === "mail_unavailable") return t("email.notSent");
    if (errorCode(error) === "address_refused") return t("email.refused");
    return errorStatus(error) === 400 ? t("email.invalid") : errorMessage(error);
  };
}
