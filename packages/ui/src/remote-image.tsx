/** A decorative picture. */
export { RemoteImage } from "./images/image";
