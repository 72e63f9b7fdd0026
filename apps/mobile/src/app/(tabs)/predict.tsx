export { PredictScreen as default } from "../../features/predictions/predict-screen";
