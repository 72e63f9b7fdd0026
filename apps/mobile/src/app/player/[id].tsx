export { PlayerScreen as default } from "../../features/teams/player-screen";
