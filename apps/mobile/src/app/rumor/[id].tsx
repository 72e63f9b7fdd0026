export { RumorScreen as default } from "../../features/rumors/rumor-screen";
