export { redirectSystemPath } from "../features/accounts/incoming-link";
