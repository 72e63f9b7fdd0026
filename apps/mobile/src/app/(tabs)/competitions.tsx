export { CompetitionsScreen as default } from "../../features/competitions/competitions-screen";
