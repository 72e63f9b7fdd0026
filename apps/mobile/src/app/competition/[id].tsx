export { CompetitionScreen as default } from "../../features/competitions/competition-screen";
