export { GrowingFill, Swipeable } from "./parts";
