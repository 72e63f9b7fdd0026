export { UnsubscribeScreen as default } from "../../features/leagues/unsubscribe-screen";
