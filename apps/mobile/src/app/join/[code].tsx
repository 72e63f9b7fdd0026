export { JoinScreen as default } from "../../features/leagues/join-screen";
