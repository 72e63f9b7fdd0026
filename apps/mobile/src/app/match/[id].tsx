export { MatchScreen as default } from "../../features/match-detail/match-screen";
