import type { UserProfile } from "@football/domain/api/accounts";
import { useAppSelector } from "../../store/hooks";

/** The signed-in user, or null for a guest. */
export function useProfile(): UserProfile | null {
  return useAppSelector((state) => state.session.profile);
}

export function useSignedIn(): boolean {
  return useAppSelector((state) => state.session.profile !== null);
}
