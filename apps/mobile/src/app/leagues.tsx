export { LeaguesScreen as default } from "../features/leagues/leagues-screen";
