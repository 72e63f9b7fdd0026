/** A decorative picture that fills its parent. */
export { RemoteImage } from "./images/image";
