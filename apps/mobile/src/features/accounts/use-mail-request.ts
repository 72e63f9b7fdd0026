import { call } from "@football/client/call";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useLocale } from "../../i18n/use-locale";

/** Asks for a sign-in mail to an address, in the language on screen. */
export function useMailRequest(): UseMutationResult<unknown, Error, string> {
  const language = useLocale();
  return useMutation({
    mutationFn: (email: string) => call("POST /auth/email-link", { body: { email, language } }),
  });
}
