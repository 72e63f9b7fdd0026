export { PredictScreen as default } from "../../features/game/predict-screen";
