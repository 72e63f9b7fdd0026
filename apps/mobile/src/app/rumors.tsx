export { RumorBoardScreen as default } from "../features/rumors/rumor-board-screen";
